import {
  isGroupName,
  isHeading,
  isIngredientHeading,
  isListed,
  isMetadata,
  isTitle,
} from '../lines/classifyLine.js';
import { hasName } from '../words/matchWords.js';
import { TITLE_WORDS } from '../words/headingWords.js';

function removeTitle(lines) {
  return lines.length > 0 && isTitle(lines) ? lines.slice(1) : lines;
}

/** Returns the lines of a list or a message, without its title and headings. */
export function selectListLines(lines) {
  const otherLines = removeTitle(lines);
  // The first heading can follow the title directly.
  const bodyLines = isGroupName(otherLines[0]?.keys ?? []) ? removeTitle(otherLines) : otherLines;
  return bodyLines.filter(
    (line, index) =>
      !isHeading(line, bodyLines[index + 1]) && !isMetadata(line) && !isIngredientHeading(line),
  );
}

function isTaskHeading(line, nextLine) {
  if (line.marker || !nextLine) {
    return line.marker === 'heading';
  }
  const hasTitleWords = line.keys.every((key) => TITLE_WORDS.has(key));
  const isListTitle = line.isFirst && (hasTitleWords || line.keys.at(-1) === 'list');
  return isListTitle || line.text.endsWith(':') || (line.startsBlock && isListed(nextLine));
}

/** Returns the lines of a list of tasks, without its title and headings. */
export function selectTaskLines(lines) {
  return lines.filter(
    (line, index) => hasName(line.text) && !isTaskHeading(line, lines[index + 1]),
  );
}
