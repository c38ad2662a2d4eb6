type Range = { min?: number; max?: number };

/** A value for each metric of each condition. */
type ByMetric<Value> = Record<string, Record<string, Value>>;

/** For the whole development set. They allow for integer kernels that differ between processors. */
const DEVELOPMENT_LIMITS: ByMetric<Range> = {
  clean: { top1: { min: 0.845 }, confidentCorrect: { min: 0.78 }, confidentWrong: { max: 0.086 } },
  field: { top1: { min: 0.65 }, confidentCorrect: { min: 0.5 }, confidentWrong: { max: 0.08 } },
  non_bird: { confidentWrong: { max: 0.05 } },
  one_call: { allListed: { min: 0.95 } },
  three_birds: { allListed: { min: 0.95 } },
};

/** Describes each result that is missing or outside its limit. */
export function findViolations(
  results: Partial<ByMetric<number>>,
  limits: ByMetric<Range> = DEVELOPMENT_LIMITS,
): string[] {
  return Object.entries(limits).flatMap(([condition, ranges]) =>
    Object.entries(ranges).flatMap(([metric, { min = 0, max = 1 }]) => {
      const value = results[condition]?.[metric] ?? NaN;
      return value >= min && value <= max
        ? []
        : [`${condition} ${metric} must be from ${min} to ${max}, received ${value.toFixed(3)}`];
    }),
  );
}
