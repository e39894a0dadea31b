import { SCHEMA_1 } from './schema1';

/**
 * Step n takes a journal from format n - 1 to format n. A released step is never edited: a change
 * to the format is a new step at the end.
 */
export const MIGRATIONS: readonly string[] = [SCHEMA_1];
