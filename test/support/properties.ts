const scale = Number(process.env.PROPERTY_SCALE ?? 1);

export const seed = Number(process.env.PROPERTY_SEED ?? 1);

/** Returns fast-check parameters for `runCount` × PROPERTY_SCALE runs, seeded by PROPERTY_SEED. */
export function getRunParameters(runCount: number) {
  return { numRuns: runCount * scale, seed };
}
