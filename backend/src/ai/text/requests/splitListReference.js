const DETERMINER = '(?:my|the|our|your|an?|this|that)';
const PREPOSITION = String.raw`(?:(?:at|to) the \w+ of|on to|in to|to(?![ -]do)|onto|on|into|in|under|for(?= my)|off of|off|from)`;
/** The words that name a list, such as "weekly grocery" or "to do". */
const LIST_NAME = String.raw`(?:to[ -](?:do|buy|get|pack) |(?!(?:${DETERMINER}|to|on|onto|in|into|and|add|put|make|create|start) )[^ ,]+ ){0,4}?`;
const LIST_NOUN = '(?:lists?|checklist|wishlist|playlist)';
/** Nouns that name a list only after a determiner: "my basket", but not "laundry basket". */
const AMBIGUOUS_NOUN = String.raw`(?:(?:my|the|our|\w+['’]s) (?:\w+ )?(?:cart|basket|order|shopping|shop(?<!the shop))|(?:${DETERMINER} )?(?:groceries|to[ -]?dos?|reminders|tasks))(?!.{0,20} list)`;
const WORD_END = String.raw`(?![\w-])[:.!?]*`;
const LIST = `(?:${DETERMINER} )?${LIST_NAME}${LIST_NOUN}|(?<!from )${AMBIGUOUS_NOUN}`;
const LIST_AFTER_PREPOSITION = RegExp(`(?:^| )(${PREPOSITION}) (?:${LIST})${WORD_END}`, 'i');
/** Without a determiner, a verb or a common name, the noun is an item: "guest list". */
const LIST_START = `(?:${DETERMINER}|make|create|start|open|update|new) ${LIST_NAME}|(?:shopping|grocery|to[ -]?do) `;
const NAMED_LIST = `(?:^| )(?:${LIST_START})${LIST_NOUN}${WORD_END}`;
const LIST_ALONE = RegExp(`${NAMED_LIST}|(?:open|update) ${AMBIGUOUS_NOUN}`, 'i');
/** After the noun, these words continue the name of the list: "a list called camping". */
const NAME_AFTER_NOUN =
  /^(?:of|for|called|named|titled|in|on|from|at|that(?! has)|i)\b.*?(?= (?:with|and add|and put|add|including) |$)/i;
const TASK_LIST = /\b(?:to[ -]?dos?|tasks?|chores?|errands?|reminders)\b/i;

/**
 * Finds the words that name a list, such as "to my grocery list". Returns `{ before, after,
 * hasPreposition, isTaskList }` with the text on each side of them, or null.
 */
export function splitListReference(text) {
  const match = LIST_AFTER_PREPOSITION.exec(text) ?? LIST_ALONE.exec(text);
  if (!match) {
    return null;
  }
  const rest = text.slice(match.index + match[0].length).trim();
  // "A list for milk and bread" names items, and "a list for school" names the list.
  const isEnumeration = /^(?:for|of) \w+ and \w+/i.test(rest);
  return {
    before: text.slice(0, match.index),
    after: rest.replace(isEnumeration || /^to /i.test(rest) ? /^\w+ / : NAME_AFTER_NOUN, '').trim(),
    hasPreposition: match[1] !== undefined,
    isTaskList: TASK_LIST.test(match[0]),
  };
}
