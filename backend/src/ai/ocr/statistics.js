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
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}
