export { formatListAsText } from './formatListAsText.js';
export { NOTE_MARKER, parseItemLine } from './itemLine.js';
