export const HEADER_SEARCH_ROW_COUNT = 50;
export const MAX_RECORD_KILOBYTES = 128;

/** A workbook is held in memory whole, unlike CSV, which is streamed. */
export const MAX_WORKBOOK_MEGABYTES = 10;
export const MAX_UNCOMPRESSED_WORKBOOK_MEGABYTES = 50;

/** Reading stops here, so that a large file with a systematic fault is refused quickly. */
export const MAX_PROBLEM_COUNT = 1000;
