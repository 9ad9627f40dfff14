import {
  hasListMarker,
  isGroupName,
  isHeading,
  isIngredientHeading,
  isMetadata,
  isTitle,
} from '../lines/classifyLine.js';
import { containsLetterOrEmoji } from '../words/matchWords.js';
import { TITLE_WORDS } from '../words/headingWords.js';

function removeTitle(lines) {
  return lines.length > 0 && isTitle(lines) ? lines.slice(1) : lines;
}

/** Returns the lines of a list or a message, without its title and headings. */
export function selectListLines(lines) {
  const otherLines = removeTitle(lines);
  // The first heading can follow the title directly.
  const bodyLines = isGroupName(otherLines[0]?.normalizedWords ?? [])
    ? removeTitle(otherLines)
    : otherLines;
  return bodyLines.filter(
    (line, index) =>
      !isHeading(line, bodyLines[index + 1]) && !isMetadata(line) && !isIngredientHeading(line),
  );
}

function isTaskHeading(line, nextLine) {
  if (line.marker || !nextLine) {
    return line.marker === 'heading';
  }
  const hasTitleWords = line.normalizedWords.every((word) => TITLE_WORDS.has(word));
  const isListTitle = line.isFirst && (hasTitleWords || line.normalizedWords.at(-1) === 'list');
  return isListTitle || line.text.endsWith(':') || (line.startsBlock && hasListMarker(nextLine));
}

/** Returns the lines of a list of tasks, without its title and headings. */
export function selectTaskLines(lines) {
  return lines.filter(
    (line, index) => containsLetterOrEmoji(line.text) && !isTaskHeading(line, lines[index + 1]),
  );
}
