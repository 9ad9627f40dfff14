export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function calculateSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values) {
  return calculateSum(values) / values.length;
}

export function calculateMedian(values) {
  const sortedValues = values.toSorted((first, second) => first - second);
  return getQuantile(sortedValues, 0.5);
}

/** Returns the value that the fraction `quantile` of `sortedValues` precedes. */
export function getQuantile(sortedValues, quantile) {
  return sortedValues[Math.floor(sortedValues.length * quantile)];
}

/** Adds `weight` to the value of `key` in the Map `weights`, where a missing key counts as 0. */
export function addWeight(weights, key, weight) {
  weights.set(key, (weights.get(key) ?? 0) + weight);
}
