// An error in the developer's machine or settings. Its message is one line that says what to do.

export class SetupError extends Error {}
