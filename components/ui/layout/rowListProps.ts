// FlashList settings for a list of short rows.

/** By default FlashList fills its first screen two rows at a time, with a layout pass after each pair. */
export const ROW_LIST_PROPS = { overrideProps: { initialDrawBatchSize: 12 } };
