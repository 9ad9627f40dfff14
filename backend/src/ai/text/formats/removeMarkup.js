import { joinPrices, normalizeWhitespace, splitLines } from '@tallybag/common';
import { decodeHTMLStrict } from 'entities';
import { parseInline } from 'marked';

/** The inline lexer takes quadratic time on some input, and a longer line is running text. */
const MAX_MARKUP_LENGTH = 1000;
const MARKUP_CHARACTER = /[*_`~<[\\&]/;
/** Front matter and the comments of Markdown, HTML and Obsidian, which no viewer displays. */
const HIDDEN_TEXT =
  /^\s*(?:---|\+{3})\n([\w-]+ ?[:=][^]*?)\n(?:---|\+{3})|\[[^\][\n]+\]: ((?:#|<>|https?:).*)|<!--([^]*?)-->|%%([^%]+)%%/g;
const LINE_BREAK_TAG = /<(?:br|[ou]l|\/p|\/div|\/h\d|\/li)\s*\/?>(?!.*\|)\n?/gi;
const WIKI_LINK = /\[\[(?:[^[\]|]*\|)?([^[\]|]*)\]\]/g;
/** A space for these keeps "2<sup>1</sup>⁄<sub>4</sub>" from becoming 21⁄4. */
const SEPARATING_TAG = /<(?:sup|br)\b[^<>]*>/gi;
/** In "milk <the blue one>", the angle brackets are not a tag. */
const TAG = /<(?![^=/<>]+ [^=/<>]+>)[^<>]*>/g;

/** Returns `{ visibleText, hiddenTexts }`. Tags give line breaks, and lone prices join their item. */
export function separateHiddenText(source) {
  const text = joinPrices(splitLines(source).join('\n'));
  const matches = [...text.matchAll(HIDDEN_TEXT)];
  const hiddenTexts = matches.map(([, ...groups]) => normalizeWhitespace(groups.join('')));
  const visibleText = text
    .replace(HIDDEN_TEXT, '')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(/<li\b[^<>]*>/gi, '- ');
  return { visibleText, hiddenTexts };
}

/** Returns one line as a viewer displays it: without Markdown, HTML, entities or wiki links. */
export function removeMarkup(text) {
  if (!MARKUP_CHARACTER.test(text) || text.length > MAX_MARKUP_LENGTH) {
    return text;
  }
  const html = parseInline(text.replace(WIKI_LINK, '$1'));
  return normalizeWhitespace(decodeHTMLStrict(html.replace(SEPARATING_TAG, ' ').replace(TAG, '')));
}
