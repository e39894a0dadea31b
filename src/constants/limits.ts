export const SEVERITY = { min: 1, max: 10, initial: 5 } as const;

/** In code points. */
export const TEXT_LIMITS = { name: 40, dose: 40, notes: 2000, search: 100 } as const;
