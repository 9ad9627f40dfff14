import { isModifierText, isSizeText, parseAmount, parseItemText } from '@tallybag/common';

/** The words to ignore in "2 [more] tubs [and some cheese]". */
const AMOUNT_QUALIFIER =
  / (?:more|extra|new|big|large|small|of (?:them|those|that|it)|and (?!a half).*)\b/gi;
/** Units that are more often items: "20 cups", "4 glasses". */
const PRODUCT_UNIT = /^(?:cup|spoon|tsp|glass|roll|sheet|tray|clove|rib)$/;
const VARIANT = /^the (?:\S+ ){1,3}(?:ones?|kind|size|tub|pack|bottle|jar|carton)$/i;
const ANSWER = /^(?:(no|nope|nah|none)|yes|yeah|yep|yup|please|fine|nice)(?:,? please| left)?\W*$/i;
/** "No" to the first question and "yes" to the second request the products in it. */
const STOCK_QUESTION = /\b(?:(?:do|have) we (?:still )?(?:have|got)|(?:is|are) there)\b/i;
const OFFER = /\b(?:do|shall|should) (?:we|i|you) (?:need|want|get|buy|grab)\b/i;

/**
 * Reads a `phrase` that names no product and is about an earlier one: "get some", "make it 5 at $2",
 * "12 pack", "the blue ones", "no". Returns `{ amount?, note?, question?, isRequest? }` or null.
 */
export function readFollowUp(phrase, request, { marker, isInMessage, isReply }, options) {
  const answer = ANSWER.exec(phrase);
  const isRequest = request.intent ? request.intent === 'request' : /^ye[sap]/i.test(phrase);
  if (answer || (request.isReference && isRequest)) {
    return answer ? { question: answer[1] ? STOCK_QUESTION : OFFER } : { isRequest };
  }
  if (marker || request.intent === 'decline' || /^(?:and|also)\b/i.test(phrase)) {
    return null;
  }
  const text = request.text.replace(/[ ,;:.…!?]{1,8}$/, '');
  const isTalk = isInMessage || isReply || phrase.endsWith('?');
  const amountText = text.replace(AMOUNT_QUALIFIER, '').replace(/^(?:the|another) /i, 'a ');
  const { name, ...line } = isRequest ? parseItemText(`item, ${amountText}`, options) : {};
  const isPriced = name === 'item' && line.hasAmount && line.unitPriceMinor !== null;
  const amount = isPriced ? line : (isTalk || isRequest) && parseAmount(amountText, options);
  if (amount && !PRODUCT_UNIT.test(amount.unit)) {
    return { amount, isRequest };
  }
  const isDescription = isSizeText(text) || VARIANT.test(text) || (isTalk && isModifierText(text));
  return isDescription ? { note: phrase.endsWith('?') ? '' : text, isRequest } : null;
}
