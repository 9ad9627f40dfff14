import { findCatalogEntry } from '@tallybag/common';

import { FIRST_NAMES } from '../../speech/grammar/taskPhrases.js';
import { startsTask } from '../requests/splitTasks.js';
import { isSmallTalk, isStaple, namesProduct } from './lineTraits.js';

const SIGN_OFF =
  /^(?:(?:(?:many )?thank|best|cheers|love|yours).{0,15},|(?:(?:many )?thanks|thank you|cheers|happy \w+ing)!?)$|(?:regards|sincerely|wishes),?$/i;
const PERSON_NAME = /^\p{Lu}[\p{Ll}.]*(?: \p{Lu}[\p{Ll}.]*)?(?: [xo]+)?$/u;
const AFTERTHOUGHT = /^(?:p\.?s|oh|and|also)\b|\d ?(?:k?g|m?l|lbs?|oz)\b/i;

/** Matches a name, a job title or an address. Just below the sign-off, "Olive" is a name too. */
function isSignature({ text, isChat }, followsSignOff) {
  const name = text.replace(/^\d+ |,.*/g, '');
  const isProduct = followsSignOff && name === text ? isStaple(name) : findCatalogEntry(name);
  const isItem = isProduct || startsTask(text) || AFTERTHOUGHT.test(text);
  return !isChat && !isItem && !/^\p{Ll}/u.test(name);
}

/** Returns the name that ends a message without a sign-off: "- Sam", "Sam x", or after a gap. */
function findSender(lines) {
  const index = lines.findLastIndex(({ role }) => role !== 'metadata');
  const { source, text, role, marker, startsBlock } = lines[index] ?? {};
  const isMessage = lines.some((line) => /prose|request/.test(line.role));
  const above = lines[index - 1];
  const followsContent = above && (namesProduct(above.text) || isSmallTalk(above.text));
  const isFirstName = /^[-–—]/.test(source) && FIRST_NAMES.includes(text.toLowerCase());
  const isUnlisted = above?.marker !== marker || isFirstName;
  const isOutsideList = followsContent && isUnlisted && !above.text.endsWith(':');
  const followsGap = startsBlock && (!marker || isFirstName);
  const isSetApart = (isOutsideList || followsGap) && (isMessage || marker);
  const isName = role === 'text' && PERSON_NAME.test(text) && !startsTask(text);
  return isName && (isSetApart || / [xo]+$/.test(text)) ? lines[index] : null;
}

/** Gives the kind 'other' to the sender's name, and to the lines of a signature. */
export function classifySignature(lines) {
  const isSignOff = ({ text }, index) =>
    index > 0 && SIGN_OFF.test(text) && isSignature(lines[index + 1] ?? lines[index], true);
  const signOffIndex = lines.findLastIndex(isSignOff);
  const isSigned = (line, offset) =>
    !line.marker && /text|product/.test(line.role) && isSignature(line, offset === 1);
  const signature = signOffIndex < 0 ? [] : lines.slice(signOffIndex).filter(isSigned);
  for (const line of [...signature, findSender(lines)].filter(Boolean)) {
    line.kind ??= 'other';
  }
}
