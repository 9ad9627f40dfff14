/** Multipliers of catalog popularity by list type and category. `fallback` is the default. */
const LIST_TYPE_WEIGHTS = {
  shopping: {
    fallback: 1,
    hardware: 0.7,
    garden: 0.7,
    party: 0.7,
    office: 0.7,
    electronics: 0.6,
    clothing: 0.6,
    other: 0.5,
    travel: 0.4,
    tasks: 0.1,
  },
  travel: {
    fallback: 0.2,
    travel: 1,
    clothing: 0.9,
    personal_care: 0.8,
    electronics: 0.8,
    pharmacy: 0.6,
    baby: 0.4,
  },
  event: { fallback: 0.35, party: 1, alcohol: 0.8, beverages: 0.7, snacks: 0.7, bakery: 0.5 },
  tasks: { fallback: 0.1, tasks: 1 },
};

export function getCategoryWeight(listType, categoryId) {
  const weights = LIST_TYPE_WEIGHTS[listType];
  return weights[categoryId] ?? weights.fallback;
}
