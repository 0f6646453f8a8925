// Each size keeps the documents read to open a screen at 30 or fewer.
export const FIRST_PAGE_SIZE = 20;
/** For two lists on one screen. */
export const RECENT_ITEM_COUNT = 5;
/** For rows that cost three reads: the item, its worker, and the security rules' reviewer lookup. */
export const WORKER_ITEM_PAGE_SIZE = 9;
