// The paths that belong to the API. The browser app shares its origin, so every other path is a screen or a file.

export const API_PATH_PATTERN = /^\/(health|auth|account|sync|media|reference|starter|socket\.io)([/?]|$)/;
