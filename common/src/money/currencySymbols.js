import { isCurrencyCode } from './currencies.js';
import { memoizeByLocale } from './memoizeByLocale.js';
import { getCurrencyFormat } from './numberFormats.js';

/** A currency sign with an optional country prefix or suffix: "$", "R$", "US$", "$US". */
const CURRENCY_SIGN = /^[A-Z]{0,3}\p{Sc}[A-Z]{0,2}$/u;
const IGNORED_CHARACTERS = /[\s.,'’٫٬\p{Nd}\p{Cf}]/gu;

/** Each line is the symbols that people write for a currency, then the currencies that share them. */
const SYMBOL_TABLE = `
  $ dollar dollars bucks: USD CAD AUD NZD SGD HKD TWD BRL MXN ARS CLP COP UYU DOP JMD TTD BBD BSD BZD XCD FJD NAD
  peso pesos: MXN ARS CLP COP UYU DOP PHP
  r$: BRL
  uk£: GBP
  € euro euros: EUR
  £ quid: GBP EGP
  ¥ ￥: JPY CNY
  円 yen: JPY
  元: CNY TWD
  ₩ 원: KRW
  ₹ rs rupee rupees: INR PKR LKR NPR MUR
  kr: SEK NOK DKK ISK
  fr: CHF
  zł: PLN
  kč: CZK
  lei: RON
  лв: BGN
  ₽ руб: RUB
  ₴ грн: UAH
  ₺ tl: TRY
  rp: IDR
  rm: MYR
  ₪: ILS
  ₦: NGN
  ₱: PHP
  ₫: VND
  ฿: THB
`;
const CURRENCIES_BY_SYMBOL = new Map(
  SYMBOL_TABLE.trim()
    .split('\n')
    .flatMap((line) => {
      const [symbols, currencies] = line.split(':').map((text) => text.trim().split(' '));
      return symbols.map((symbol) => [symbol, currencies]);
    }),
);

function foldSymbol(text) {
  return text.replace(IGNORED_CHARACTERS, '').toLowerCase();
}

/** Returns the folded code and localized symbol of `currency`, such as "pln" and "zł". */
const getOwnSymbols = memoizeByLocale(({ currency, locale }) =>
  currency ? [currency, getCurrencyFormat({ currency, locale }).format(0)].map(foldSymbol) : [],
);

/** Returns whether `text` can stand for `options.currency`. Any symbol can when that is not set. */
export function isOwnCurrencySymbol(text, options) {
  const symbol = foldSymbol(text);
  return (
    !options.currency ||
    getOwnSymbols(options).includes(symbol) ||
    CURRENCIES_BY_SYMBOL.get(symbol)?.includes(options.currency) === true ||
    // A sign with the start of the code: "US$", "$US", "JP¥", "C$".
    (/^\p{Sc}[a-z]+$|^[a-z]+\p{Sc}$/u.test(symbol) &&
      options.currency.toLowerCase().startsWith(symbol.replace(/\p{Sc}/u, '')))
  );
}

/** Returns whether `text` is the sign, code or abbreviation of any currency. */
export function isCurrencySymbol(text, options) {
  // Another currency's code must be in upper case, because "cup" and "pen" are also words.
  return (
    isCurrencyCode(text.trim()) ||
    CURRENCY_SIGN.test(text.trim()) ||
    CURRENCIES_BY_SYMBOL.has(foldSymbol(text)) ||
    getOwnSymbols(options).includes(foldSymbol(text))
  );
}
