/** Returns `ids` with the element at `fromIndex` moved to `toIndex`. */
export function moveId(ids, fromIndex, toIndex) {
  const movedIds = [...ids];
  const [id] = movedIds.splice(fromIndex, 1);
  movedIds.splice(toIndex, 0, id);
  return movedIds;
}

/** Returns `ids` with the members of `subsetIds` in that order. The others keep their indexes. */
export function reorderSubset(ids, subsetIds) {
  const remainingIds = subsetIds.filter((id) => ids.includes(id));
  return ids.map((id) => (subsetIds.includes(id) ? remainingIds.shift() : id));
}
