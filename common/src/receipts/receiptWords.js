import { splitWords } from '../catalog/foldName.js';
import { stemWord } from '../plurals.js';

const DIGIT_LOOKALIKES = { 0: 'o', 1: 'l', 5: 's', 8: 'b' };
const STOP_WORDS = new Set(
  'and of with the for in a n und mit oz ml kg lb lbs ct pk ea gal ltr stk'.split(' '),
);

/** Returns the words of a line or a name, without sizes and with digits inside words corrected. */
export function splitReceiptWords(text) {
  return splitWords(text.replaceAll('ß', 'ss'))
    .map((word) =>
      word.replace(/(?<=[a-z])[0158](?=[a-z])|^0(?=[a-z]{3})/g, (digit) => DIGIT_LOOKALIKES[digit]),
    )
    .flatMap((word) => word.split(/\d+/))
    .filter((word) => word.length > 1 && !STOP_WORDS.has(word));
}

/** Makes equal the letters that the recognizer confuses, and the two spellings of an umlaut. */
function foldLookalikes(word) {
  return word.replace(/([aou])e/g, '$1').replaceAll('i', 'l');
}

/** Returns `word` in the forms that comparisons need. */
export function describeWord(word) {
  const stem = stemWord(word);
  return { word, stem, letters: foldLookalikes(word), stemLetters: foldLookalikes(stem) };
}

/** Returns a key that is equal for readings of one line that differ in spaces or lookalikes. */
export function getReceiptLineKey(text) {
  const characters = splitWords(text).join('');
  return foldLookalikes(characters.replace(/[0158]/g, (digit) => DIGIT_LOOKALIKES[digit]));
}
