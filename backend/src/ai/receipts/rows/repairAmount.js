const AMOUNT_WITHOUT_SEPARATOR = /(?<![\d.,])(\d{1,3})[ :'-]?(\d\d)(?=\W*[A-Z]{0,2}$)/;
// The recognizer has no "£" or "€", and reads them, or a faint "$", as one of these digits.
const SIGN_AS_DIGIT = /(?<![\d.,$])[1-368](?=\d{1,2}[.,]\d\d\D*$)/;
const MAX_DOUBTFUL_CONFIDENCE = 0.9;

/** Returns the words of `row` with the most frequent misreading of an amount undone. */
export function repairAmount({ words, amount }) {
  return words.map((word) => {
    if (!amount) {
      return { ...word, text: word.text.replace(AMOUNT_WITHOUT_SEPARATOR, '$1.$2') };
    }
    const isDoubtful = word.digitConfidence < MAX_DOUBTFUL_CONFIDENCE;
    return isDoubtful ? { ...word, text: word.text.replace(SIGN_AS_DIGIT, '') } : word;
  });
}
