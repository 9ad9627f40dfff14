import { readdirSync, readFileSync } from 'node:fs';

import { describeEntries } from '../../../test/parseRows.js';

/*
 * A file in cases/ is named after the list type of its cases. A case is its input, a line "=>",
 * and its entries as `describeEntries` writes them. A line "=====" separates two cases.
 */
const CASE_DIRECTORY = new URL('./cases/', import.meta.url);

function readCases(fileName) {
  return readFileSync(new URL(fileName, CASE_DIRECTORY), 'utf8')
    .split(/^=====\n/m)
    .map((caseText) => caseText.split(/^=>\n/m));
}

describe.each(readdirSync(CASE_DIRECTORY))('%s', (fileName) => {
  test.each(readCases(fileName))('reads %j', (text, expected) => {
    expect(describeEntries(text.trimEnd(), fileName.split('.')[0])).toBe(expected);
  });
});
