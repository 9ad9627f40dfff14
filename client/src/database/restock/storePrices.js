import { findStorePrice } from '../items/itemPrices.js';
import { selectProductHistories } from '../items/productHistories.js';
import { selectRecalledStores } from '../stores/itemStores.js';

/**
 * Returns `suggestions` with the last price at the store in which `list` would put each: its
 * `selectedStore`, or else the product's own. Without a price there, a suggestion is unchanged.
 */
export async function applyStorePrices(reader, list, suggestions) {
  const productKeys = suggestions.map(({ normalizedName }) => normalizedName);
  const recalledStores = await selectRecalledStores(reader, list, productKeys);
  const getStore = ({ normalizedName }) => list.selectedStore ?? recalledStores.get(normalizedName);
  const storeSuggestions = suggestions.filter(getStore);
  if (storeSuggestions.length === 0) {
    return suggestions;
  }
  const histories = await selectProductHistories(reader, list, storeSuggestions, []);

  return suggestions.map((suggestion) => {
    const lastPrices = histories.get(suggestion.normalizedName)?.lastPrices ?? [];
    const price = findStorePrice(lastPrices, getStore(suggestion), suggestion);
    return price ? { ...suggestion, ...price, currency: list.currency } : suggestion;
  });
}
