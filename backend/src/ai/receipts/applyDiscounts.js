import { splitWords, sumLineAmounts } from '@tallybag/common';

const ORDER_WORDS = /\b(order|basket|total|transaction|entire|einkauf|gesamt|bon)\b/i;
const PRODUCT_CODE = /^\d{4,}$/;

function isOrderPercentage({ label }, discountMinor, lines) {
  const percent = Number(/(\d+) ?%/.exec(label)?.[1]);
  const sumMinor = sumLineAmounts(lines);
  return lines.length > 1 && Math.abs((sumMinor * percent) / 100 - discountMinor) <= 1;
}

function isNamedIn(line, discount) {
  const discountWords = splitWords(discount.label);
  const words = splitWords(line.label);
  const sharedWords = words.filter((word) => discountWords.includes(word));
  return (
    sharedWords.length > words.length / 2 || sharedWords.some((word) => PRODUCT_CODE.test(word))
  );
}

/** Returns the line whose code or name `discount` repeats, else the one above it, if any. */
function findDiscountedLine(discount, lines) {
  const discountMinor = Math.abs(discount.amountMinor);
  const isForOrder =
    discount.kind === 'depositReturn' ||
    ORDER_WORDS.test(discount.label) ||
    isOrderPercentage(discount, discountMinor, lines);
  if (isForOrder) {
    return undefined;
  }
  const canBeDiscounted = (line) => line?.amountMinor >= discountMinor;
  const namedLine = lines.findLast((line) => canBeDiscounted(line) && isNamedIn(line, discount));
  if (namedLine) {
    return namedLine;
  }
  return canBeDiscounted(lines.at(-1)) ? lines.at(-1) : undefined;
}

/** Returns how a discount is printed, or null if `entry` is not one. */
export function getDiscountStyle({ kind, amountMinor }) {
  if (amountMinor < 0) {
    return kind === 'saving' ? 'negativeSaving' : 'negative';
  }
  return ['saving', 'discount', 'depositReturn'].includes(kind) ? kind : null;
}

/** A sale price above that of `line` is for a larger amount, such as a kilogram. */
function applySalePrice(line, { amountMinor }) {
  line.amountMinor = Math.min(line.amountMinor, amountMinor);
}

/**
 * Returns the `lines` of `entries` after their discounts, and the `orderDiscountMinor` that belongs
 * to no line, of which `leadingDiscountMinor` is above the first line.
 * A discount whose style is not in `appliedStyles` is informational. The style `salePrice` replaces the
 * amount of the line above it.
 */
export function applyDiscounts(entries, appliedStyles) {
  const lines = [];
  let orderDiscountMinor = 0;
  let leadingDiscountMinor = 0;
  for (const entry of entries) {
    const style = getDiscountStyle(entry);
    if (!style && entry.kind === 'salePrice' && lines.length > 0) {
      if (appliedStyles.includes('salePrice')) {
        applySalePrice(lines.at(-1), entry);
      }
    } else if (!style) {
      lines.push({ ...entry });
    } else if (appliedStyles.includes(style)) {
      const discountMinor = Math.abs(entry.amountMinor);
      const line = findDiscountedLine(entry, lines);
      if (line) {
        line.amountMinor -= discountMinor;
        line.isVoided = line.amountMinor === 0 && !entry.kind;
      } else {
        orderDiscountMinor += discountMinor;
        leadingDiscountMinor += lines.length === 0 ? discountMinor : 0;
      }
    }
  }
  return {
    lines: lines.filter(({ isVoided }) => !isVoided),
    orderDiscountMinor,
    leadingDiscountMinor,
  };
}
