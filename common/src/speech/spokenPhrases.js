// The phrases that precede an item name, in descending order of frequency. The backend's speech
// grammar derives their weights from that order.

export function parsePhraseList(text) {
  return text.trim().split(/,\s*/);
}

export const SPOKEN_REQUEST_PREFIXES = parsePhraseList(`
  add, we need, i need, buy, get, also, don't forget, pick up, put, need, i want, grab, pack, bring,
  we're out of, maybe, then, i need to buy, we need to buy, i need to get, we need to get,
  we are out of, i'm out of, we also need, i also need, remember, don't forget to buy,
  don't forget to get, don't forget to pack, remember to buy, remember to get, remember to pack,
  remind me to buy, remind me to get, we're running low on, we're low on, we ran out of,
  i would like, i'd like, i need to pack, order, plus, include
`);

export const SPOKEN_DETERMINERS = parsePhraseList(
  'a, some, the, an, more, my, some more, a new, another',
);

export const SPOKEN_NUMBERS = parsePhraseList(`
  two, three, one, four, six, five, ten, twelve, eight, a dozen, seven, nine, twenty, half a,
  a couple of, a few, five hundred, two hundred, half a dozen, two dozen, fifteen, one and a half,
  two and a half, two hundred and fifty, two hundred fifty, a hundred, one hundred, three hundred,
  four hundred, twenty four, thirty, fifty, eighteen, sixteen, eleven, fourteen, thirteen, forty,
  seventeen, nineteen, sixty, seventy, eighty, ninety, a quarter, seven hundred and fifty
`);

export const SPOKEN_CURRENCIES = parsePhraseList(
  'dollars, dollar, bucks, euros, pounds, euro, pound',
);
