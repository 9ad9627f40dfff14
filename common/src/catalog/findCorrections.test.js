import fc from 'fast-check';
import Fuse from 'fuse.js';
import { expect, test } from 'vitest';

import { findCorrections, FUSE_OPTIONS, MAX_SCORE_DIFFERENCE } from './findCorrections.js';

const textArbitrary = fc.stringMatching(/^[a-f]{3,7}( [a-f]{2,5})?$/);

function isTransposedIn(recordText, text) {
  return [...text.slice(1)].some((character, index) =>
    recordText.includes(
      ` ${text.slice(0, index)}${character}${text[index]}${text.slice(index + 2)}`,
    ),
  );
}

test('narrowing the candidates gives the results of a fuse.js search of all records', () => {
  fc.assert(
    fc.property(fc.array(textArbitrary, { minLength: 30 }), textArbitrary, (names, text) => {
      const records = names
        .map((name) => ({ text: ` ${name}` }))
        .filter((record) => !isTransposedIn(record.text, text));
      const allResults = new Fuse(records, FUSE_OPTIONS).search(text);
      const expectedRecords = allResults
        .filter(({ score }) => score <= allResults[0].score + MAX_SCORE_DIFFERENCE)
        .map(({ item }) => item);

      expect(findCorrections(records, text).map(({ item }) => item)).toEqual(expectedRecords);
    }),
    { seed: 1 },
  );
});
