const DEFAULT_SEED = 20_270_108;

/** Returns fast-check's parameters. Set PROPERTY_SEED and PROPERTY_RUN_COUNT to explore further. */
export function getPropertyParameters(defaultRunCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? defaultRunCount),
    includeErrorInReport: true,
  };
}
