/** Returns a Map from each key to its values, in their order. Hermes has no `Map.groupBy`. */
export function groupByKey(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (groups.has(key)) {
      groups.get(key).push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return groups;
}
