export const MAX_PHOTO_EDGE_PX = 1600;
/** A photo and its metadata fit in one Firestore document, whose limit is 1 MiB. */
export const MAX_PHOTO_BYTES = 900_000;
export const MAX_UPLOADS_PER_DAY = 100;
