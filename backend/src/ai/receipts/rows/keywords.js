import { parsePhraseList, splitWords } from '@tallybag/common';
import { distance } from 'fastest-levenshtein';

const CHARACTERS_PER_MISREADING = 3.5;
const SPACED_LETTERS = /\b[a-z](?: [a-z]\b){2,}/gi;

/** Returns `text` as its letters alone, with those that the recognizer confuses made equal. */
function foldLabel(text) {
  return splitWords(text.replace(SPACED_LETTERS, (letters) => letters.replaceAll(' ', '')))
    .filter((word) => /[a-z].*[a-z]/.test(word))
    .join('')
    .replaceAll('0', 'o')
    .replace(/[1i]/g, 'l')
    .replace(/\d/g, '');
}

function createWordPattern(text) {
  return new RegExp(`(?<![a-z])(?:${parsePhraseList(text).join('|')})(?![a-z])`);
}

// These are compared with the whole label, because products have names such as "Total Care".
const LABEL_PHRASES = {
  subtotal: `
    subtotal, net sales, net total, merchandise total, merchandise subtotal, item total,
    item subtotal, total before tax, total before savings, total excl vat, zwischensumme,
    zw summe, nettosumme, items subtotal, items total, sous total, total ht, subtotale, subtotaal,
    delsumma`,
  total: `
    total, grand total, order total, sale total, total sale, total purchase, purchase total,
    total amount, total due, total to pay, to pay, balance, bal, balance due, balance to pay,
    amount due, amount payable, total payable, total incl vat, total inc vat, total incl gst,
    total including gst, total after savings, total after tax, total sales, total owed,
    summe, gesamt, gesamtsumme, gesamtbetrag, endsumme,
    endbetrag, bonsumme, zu zahlen, zahlbetrag, rechnungsbetrag, total ttc, a payer, net a payer,
    total a payer, montant du, total a pagar, importe total, totale, totale complessivo, totaal,
    te betalen, totalt, att betala, at betale, suma, razem, celkem, yhteensa`,
  refund: `
    refund, refunded, refund total, total refund, refund due, refund amount, refund receipt,
    refund transaction, return, return total, return receipt, return transaction, credit note,
    retoure, gutschrift, ruckgabe, ruckerstattung, remboursement, devolucion`,
};

const FOLDED_PHRASES = Object.entries(LABEL_PHRASES).flatMap(([kind, text]) =>
  parsePhraseList(text).map((phrase) => ({ kind, phrase: foldLabel(phrase) })),
);

const LABEL_FILLER = /\b(euro?|usd|cad|gbp|chf|aud|nzd|sek|nok|dkk|pln|kr)\b/gi;
const ITEM_COUNT = /(\bfor )?\d+ ?(items?|artikel|articles?|pos(ten)?)\b/gi;

// These are found anywhere in a label. The first kind that matches is used.
const WORD_PATTERNS = Object.entries({
  information: `
    points?, punkte, return value, reg(ular)? price, orig(inal)? price, normal price, was, tare,
    normalpreis, grundpreis, statt, price you pay, items sold, number of items, taxable`,
  salePrice: `
    (sale|member|card|club|clubcard|special|promo|your|new|reduced|clearance) ?price, ^now$,
    aktionspreis, sonderpreis`,
  change: 'change, ruckgeld, ruckg, zuruck, wechselgeld, rendu, cambio, resto, wisselgeld',
  depositReturn: `
    leergut\\w*, pfandruck\\w*, pfandbon, (bottle|deposit|bag) (return|refund|credit), emballage`,
  saving: 'save[do]?, sav[il1](n|ri)gs?, gespart, sparen, ersparnis, economies?',
  discount: `
    discounts?, disc, coupons?, cpn, promo(tion)?s?, voucher, markdown, multi ?buy, price cut,
    \\d ?% off, \\w*rabatt, \\w*nachlass, preisvorteil, remise, rabais, reduction, descuento,
    sconto, korting`,
  tax: `
    tax(es)?, salestax, totaltax, [ghpq]st, vat, mwst, ust, mehrwertst\\w*, steuer, tva, tps, tvq,
    iva, btw, moms`,
  rounding: 'rounding, rundung, arrondi',
  cash: 'cash, ^bar( euro?)?$, bargeld, barzahlung, (geg|gegeben) bar, especes, efectivo, contanti',
  payment: `
    visa, master ?card, mcard, maestro, amex, american express, discover, debit, interac, eftpos,
    credit card, ^credit, ^card, contactless, tend(er|ered)?, payment, paid, ^amount, girocard,
    ec karte, ^karte, \\w+zahlung, gegeben, geg, ^betrag, carte bancaire, ^cb, tarjeta, pinnen`,
}).map(([kind, text]) => ({ kind, pattern: createWordPattern(text) }));

function findPhraseKind(label) {
  const foldedLabel = foldLabel(label.replace(LABEL_FILLER, '').replace(ITEM_COUNT, ''));
  const [match] = FOLDED_PHRASES.map(({ kind, phrase }) => ({
    kind,
    editCount: distance(foldedLabel, phrase),
    maxEditCount: Math.floor((phrase.length - 1) / CHARACTERS_PER_MISREADING),
  }))
    .filter(({ editCount, maxEditCount }) => editCount <= maxEditCount)
    .sort((first, second) => first.editCount - second.editCount);
  return match?.kind;
}

/** Returns what a row with `label` states, as a key of the tables above, or null. */
export function classifyLabel(label) {
  const normalizedLabel = splitWords(label.replaceAll('%', ' percent '))
    .join(' ')
    .replaceAll(' percent', '%')
    .replace(/(?<=[a-z])0|0(?=[a-z]{2})/g, 'o');
  const wordKind = WORD_PATTERNS.find(({ pattern }) => pattern.test(normalizedLabel))?.kind;
  return findPhraseKind(label) ?? wordKind ?? null;
}
