// Every stated input limit, shared by the forms, the device and the server.

export const BYTES_PER_MEGABYTE = 1_048_576;

export const MAX_MEDIA_MEGABYTES = { video: 200, pdf: 25 } as const;

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 100;
export const MAX_LINE_LENGTH = 500;
export const MAX_URL_LENGTH = 2_000;
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_ARTICLE_LENGTH = 100_000;

export const MAX_SYMPTOM_TAG_COUNT = 30;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const MAX_QUESTION_POINTS = 10;
/** Questions in a quiz, steps in an exercise, or items in a programme. */
export const MAX_ITEM_COUNT = 100;
export const MAX_OCCURRENCE_COUNT = 52;
/** Assignments that one use of a programme can make, over all the chosen patients. */
export const MAX_ENROLLMENT_ASSIGNMENT_COUNT = 20_000;

export const MIN_APPOINTMENT_MINUTES = 5;
export const MAX_APPOINTMENT_MINUTES = 480;

export const MAX_PUSH_EDIT_COUNT = 1_000;
export const MAX_PUSH_BYTES = 5 * BYTES_PER_MEGABYTE;
