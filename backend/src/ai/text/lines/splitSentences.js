import { joinPatterns } from '@tallybag/common';

import { readRequest } from '../requests/readRequest.js';
import { isSentence, namesProduct } from './lineTraits.js';

const SENTENCE_END = joinPatterns('u', {
  markOrFace: /[!?😀-🙏🤐-🤯🥰-🥺]/u,
  ellipsis: /[\p{L})](?:\.\.\.|…)/u,
  stopAfterLongWordOrPrice: /(?:\p{L}{4}|\)|\p{Sc}[\d.,]{0,9}\d)\./u,
  stopBeforeCapital: /(?:\p{L}\p{Ll}|\d)\.(?= \p{Lu})/u,
  stopBeforeRequest: /\p{L}{2}\.(?= (?:and|also|but|oh|i|we|could|get|need|anything) )/u,
}).source;
const FALSE_END = joinPatterns('u', {
  unit: /\b(?:[Tt]bsp?|[Tt]sp|[Oo]z|[Ll]bs?|[Pp]kg|[Pp]ck)\./,
  otherUnit: /\d \p{L}+\.(?= \p{Ll})|\d ?\p{Lu}\p{Ll}\./u,
  abbreviation: /\b(?:[Aa]pprox|Mrs?|Ms|Dr|St|Mt|Vit|Fr|Rs)\./,
  inBrackets: /\([^()]{0,80}/,
}).source;
export const SENTENCE_BREAK = RegExp(`(?<=${SENTENCE_END})(?<!${FALSE_END}) |。`, 'u');

const SUBJECT_OR_VERB =
  "(?:i|we|(?:can|could) you|need|add|get|grab|buy|pick up|don['’]?t|just|only|not?)";
/** The words between two clauses, each with its own intent: "we have eggs [and] I need milk". */
const CLAUSE_BREAK = joinPatterns('i', {
  conjunction: RegExp(`,? (?:but|so|and) (?=(?:also |please |still )*${SUBJECT_OR_VERB}\\b)`),
  commaBeforeRequest:
    /, (?!(?:buy \w+,? )?get \w+ free)(?=(?:get|grab|buy|actually|make it|just|no need|if you|when you) )/,
  commaBeforeAddition: /, (?=plus (?!more|extra|\d))/,
  afterPurpose: / (?=(?:i|we|you)(?:['’]ll| will)? need )(?<=^for [^,]{1,40} )/,
  alternative: /,? otherwise /,
  spaceBeforeQuestion: /(?<=\w \w{1,20}) (?=(?:can|could|will|would) (?:you|u) )/,
  beforeNewAmount: /,? (?=no,? wait |actually (?:\d|(?:two|three|four|five|six|ten) ))/,
  beforeCorrection: /(?<!actually),? (?:no |sorry )?(?=(?:actually )?make that )/,
});

export function splitClauses(text) {
  // "We have rice [but] the oil is gone", and not "mild but tasty cheddar".
  const startsClause = (word, rest) =>
    readRequest(rest).intent || isSentence(rest) || (/so/i.test(word) && namesProduct(rest));
  const markConjunction = (word, rest) => (startsClause(word, rest) ? '\n' : word);
  // "If they have figs[ ]get 3", and not "please get 3".
  const markVerb = (space, previousWord) => (namesProduct(previousWord) ? '\n' : space);
  const markedText = text
    .replace(/,? (?:but|so) (?=(.{1,80}))/gi, markConjunction)
    .replace(/ (?=(?:get|grab|buy) (?!\w+,? get ))(?<= (\p{L}+) )/gu, markVerb);
  return markedText.split('\n').flatMap((clause) => clause.split(CLAUSE_BREAK));
}
