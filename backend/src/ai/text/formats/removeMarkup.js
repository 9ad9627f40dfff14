import { normalizeWhitespace } from '@tallybag/common';
import { decodeHTMLStrict } from 'entities';
import { Lexer } from 'marked';

/** The inline lexer takes quadratic time on some input, and a longer line is running text. */
const MAX_MARKUP_LENGTH = 1000;
const MARKUP_CHARACTER = /[*_`~<[\\&]/;
/** Front matter and the comments of Markdown, HTML and Obsidian, which no viewer displays. */
const HIDDEN_TEXT =
  /^\s*(?:---|\+{3})\n([\w-]+ ?[:=][^]*?)\n(?:---|\+{3})|\[[^\][\n]+\]: ((?:#|<>|https?:).*)|<!--([^]*?)-->|%%([^%]+)%%/g;
const LINE_BREAK_TAG = /<(?:br|[ou]l|\/p|\/div|\/h\d|\/li)\s*\/?>(?!.*\|)\n?/gi;
const WIKI_LINK = /\[\[(?:[^[\]|]*\|)?([^[\]|]*)\]\]/g;
/** In "milk <the blue one>", the angle brackets are not a tag. */
const BRACKETED_WORDS = /^<[^=/]+ [^=/]+>$/;

/** Returns `{ visibleText, hiddenTexts }`, with a line break for each tag that ends a line. */
export function separateHiddenText(text) {
  const hiddenTexts = [];
  const visibleText = text
    .replace(HIDDEN_TEXT, (match, ...groups) => {
      hiddenTexts.push(normalizeWhitespace(groups.slice(0, 4).join('')));
      return '';
    })
    .replace(LINE_BREAK_TAG, '\n')
    .replace(/<li\b[^<>]*>/gi, '- ');
  return { visibleText, hiddenTexts };
}

function getTokenText(token) {
  if (token.type === 'html' && !BRACKETED_WORDS.test(token.raw)) {
    // The space keeps "2<sup>1</sup>⁄<sub>4</sub>" from becoming 21⁄4.
    return /^<(?:sup|br)/i.test(token.raw) ? ' ' : '';
  }
  const text = token.tokens?.map(getTokenText).join('') ?? token.text ?? '';
  return token.type === 'image' ? '' : text;
}

/** Returns one line as a viewer displays it: without Markdown, HTML, entities or wiki links. */
export function removeMarkup(text) {
  if (!MARKUP_CHARACTER.test(text) || text.length > MAX_MARKUP_LENGTH) {
    return text;
  }
  const html = Lexer.lexInline(text.replace(WIKI_LINK, '$1')).map(getTokenText).join('');
  return normalizeWhitespace(decodeHTMLStrict(html));
}
