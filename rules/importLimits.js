/** The size of a file to import, and also of all that a .docx or .xlsx unpacks to. */
export const IMPORT_MAX_MEGABYTES = 20;
export const IMPORT_MAX_BYTES = IMPORT_MAX_MEGABYTES * 1024 * 1024;

/** The rows of people, or of lessons, in one file. */
export const IMPORT_MAX_ROWS = 5000;
