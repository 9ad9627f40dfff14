/** An address of this length fits on one line of a small phone, also at 200% text. */
const MAX_UNBROKEN_LENGTH = 16;
const ZERO_WIDTH_SPACE = '\u200b';

/**
 * Returns `email`, or a display name made from it, for display only: a line can break before its
 * punctuation, and so not in a word.
 */
export function addEmailBreaks(email) {
  return email.length > MAX_UNBROKEN_LENGTH
    ? email.replace(/[@._+]/g, `${ZERO_WIDTH_SPACE}$&`)
    : email;
}
