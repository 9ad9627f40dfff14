import { splitWords } from '../catalog/foldName.js';

// "Tip", "charge" and "bag" also occur in products, such as "sirloin tip" and "trash bags".
const FEE_PATTERNS = [
  /\b(deposits?|fees?|levy|surcharge|gratuity|donation|crv|redemp\w*|redmp)\b/,
  /\b(btl|bottle|can|container) dep\b|\b(bag|service|delivery|eco|recycling) (charge|chg)\b/,
  /^((paper|plastic|carrier|checkout|shopping|store) )?bag$|^(tip|dep|delivery|shipping)$/,
  /\w*pfand\b|\w*gebuhr\b|\b(consigne|statiegeld|tragetasche)\b/,
];

/** Returns whether the `text` of a line or a name is a fee or a deposit, and not a product. */
export function isFeeText(text) {
  const words = splitWords(text).flatMap((word) => word.match(/[a-z]{2,}/g) ?? []);
  return FEE_PATTERNS.some((pattern) => pattern.test(words.join(' ')));
}
