export const IMPORT_LIMITS = { rows: 2000, bytes: 2 * 1024 * 1024 } as const;

/** Rows per call. Each call must answer well within the app's 15 s timeout. */
export const CHUNK_SIZES = { match: 25, write: 100 } as const;
