import { findCatalogEntry, getListTraits } from '@tallybag/common';
import { decodeImage } from '../ocr/image.js';
import { parseText } from '../text/parseText.js';
import { BULLET, foldLetters } from './alphabet.js';
import { arrangeRows } from './arrangeRows.js';
import { findHeadings } from './findHeadings.js';
import { capitalizeText, formatItemText, formatTaskText } from './formatRowText.js';
import { isKnownWord } from './languageModel.js';
import { readPage } from './readPage.js';
import { removeMarkers } from './removeMarkers.js';
import { findWords } from './vocabulary.js';

// Below this confidence, a segment is a drawing, a crossed-out word or writing in another script.
const MIN_CONFIDENCE = 0.15;
const MIN_WORD_LENGTH = 3;
// Noise is often recognized as one or two letters, so "OJ" and "TP" need a higher confidence.
const MIN_ABBREVIATION_LENGTH = 2;
const MIN_ABBREVIATION_CONFIDENCE = 0.7;
const UNKNOWN_WORD_CONFIDENCE_FACTOR = 0.7;

function hasMinimumWordLength({ name }, { confidence }) {
  const minLength =
    confidence >= MIN_ABBREVIATION_CONFIDENCE ? MIN_ABBREVIATION_LENGTH : MIN_WORD_LENGTH;
  return findWords(name).some((word) => word.length >= minLength);
}

/** Restores the accents and capitals of a catalog name, which the decoder folds. */
function formatName(name) {
  const catalogName = findCatalogEntry(name)?.name ?? '';
  return foldLetters(catalogName) === name ? catalogName : capitalizeText(name);
}

function calculateEntryConfidence({ name }, { confidence }) {
  const factor = findWords(name).every(isKnownWord) ? 1 : UNKNOWN_WORD_CONFIDENCE_FACTOR;
  return Math.round(confidence * factor * 100) / 100;
}

function parseRow(row, options) {
  const { holdsTasks } = getListTraits(options.listType);
  const text = holdsTasks ? formatTaskText(row.text) : formatItemText(row.text);
  // With a bullet, parseText treats the line as neither a title nor dictation.
  return parseText(`${BULLET} ${text}`, options)
    .filter((entry) => hasMinimumWordLength(entry, row))
    .map((entry) => ({
      ...entry,
      name: formatName(entry.name),
      confidence: Math.min(entry.confidence ?? 1, calculateEntryConfidence(entry, row)),
    }));
}

/** Returns the `skipReason` of each row, or null for an item. */
function listSkipReasons(rows, { holdsTasks }) {
  const headings = findHeadings(rows, { holdsTasks });
  // Ticks on every row are bullets, or the list is photographed to be used again.
  const areTicksBullets = rows.every((row) => row.isTicked || headings.has(row));
  return rows.map((row) => {
    if (headings.has(row)) {
      return 'heading';
    }
    return row.isCrossedOut || (row.isTicked && !areTicksBullets) ? 'checked' : null;
  });
}

/**
 * Returns the entries of the list in the photo `bytes`, which `validatePhoto` has accepted. They
 * are in reading order, each with a `confidence`. `options` is as for `parseText`, plus a `signal`
 * whose `throwIfAborted` stops the work. Do not terminate the calling thread instead: that aborts
 * the process.
 */
export async function parsePhoto(bytes, { signal, ...options } = {}) {
  const { holdsTasks } = getListTraits(options.listType);
  const image = await decodeImage(bytes);
  const segments = await readPage(image, { holdsTasks, signal });

  const markedRows = arrangeRows(segments.filter(({ confidence }) => confidence >= MIN_CONFIDENCE));
  const texts = removeMarkers(markedRows.map(({ text }) => text));
  const rows = markedRows.map((row, index) => ({ ...row, text: texts[index] }));
  const skipReasons = listSkipReasons(rows, { holdsTasks });
  const entries = rows.flatMap((row, index) => {
    const skipReason = skipReasons[index];
    const skipFields = skipReason && { isSkipped: true, skipReason };
    return parseRow(row, options).map((entry) => ({ ...entry, ...skipFields }));
  });
  return entries.filter(({ isSkipped }) => options.includeSkipped || !isSkipped);
}
