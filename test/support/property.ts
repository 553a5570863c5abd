import fc from 'fast-check';

/** Seeded, so that a failure repeats. Set SEED to try other cases. */
export const holds = (property, numRuns = 300) =>
  fc.assert(property, { seed: Number(process.env.SEED ?? 2027), numRuns });
