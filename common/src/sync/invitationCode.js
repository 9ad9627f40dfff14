/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const INVITATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 16 characters of 5 bits each. */
export const INVITATION_CODE_LENGTH = 16;

const BARE_CODE_PATTERN = /^[0-9A-Z]{16}$/;
const HYPHENATED_CODE_PATTERN = /\b[0-9A-Z]{4}(?:-[0-9A-Z]{4}){3}\b/g;
const LINK_PATTERN = /\/JOIN\/[0-9A-Z]{4}(?:-[0-9A-Z]{4}){3}\b/g;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Returns the 16 `characters` in four hyphenated groups. */
export function formatInvitationCode(characters) {
  return characters.match(/.{4}/g).join('-');
}

/** An invitation names its list before its link and its code, and a name can look like a code. */
function findCodeText(upperCaseText) {
  const linkText = upperCaseText.match(LINK_PATTERN)?.pop();
  return (linkText ?? upperCaseText).match(HYPHENATED_CODE_PATTERN)?.pop() ?? upperCaseText;
}

/** Returns the canonical form of a typed code, or of the code in a link or message, or null. */
export function parseInvitationCode(text) {
  const characters = findCodeText(text.toUpperCase()).replace(SEPARATOR_PATTERN, '');
  if (!BARE_CODE_PATTERN.test(characters)) {
    return null;
  }
  return formatInvitationCode(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}
