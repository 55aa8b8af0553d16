// The limits on an import file.

import { BYTES_PER_MEGABYTE } from '@/domain/limits';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 20_000;

/** How many non-empty rows are searched for the header. */
export const MAX_HEADER_SEARCH_ROW_COUNT = 30;
/** Readers stop here, before the header and titles are known and the exact limit can be applied. */
export const MAX_RAW_ROW_COUNT = MAX_IMPORT_ROW_COUNT + MAX_HEADER_SEARCH_ROW_COUNT;
/** Columns A to ZZ. */
export const MAX_COLUMN_COUNT = 702;
/** The decompressed XML of a workbook. 20,000 rows of 50 columns take about half of this. */
export const MAX_WORKBOOK_XML_BYTES = 100 * BYTES_PER_MEGABYTE;
