import { moveId } from '../common/reorderIds.js';

/**
 * Returns the `categoryOrder` in which the category `id` has the place of `targetId`, and all others
 * keep their order. `categories` are sorted by `storedOrder`, which may also name unknown ones.
 */
export function moveAisle(storedOrder, categories, { id, targetId }) {
  const findCategory = (categoryId) => categories.find(({ ids }) => ids.includes(categoryId));
  const storedIds = (storedOrder ?? []).map((storedId) => findCategory(storedId)?.id ?? storedId);
  const aisleIds = [...new Set([...storedIds, ...categories.map((category) => category.id)])];
  const movedIds = moveId(aisleIds, aisleIds.indexOf(id), aisleIds.indexOf(targetId));
  // Another member may know a category only by one of its other ids.
  return movedIds.flatMap((aisleId) => findCategory(aisleId)?.ids ?? [aisleId]);
}
