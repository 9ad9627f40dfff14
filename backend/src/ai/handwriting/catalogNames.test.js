import { listCatalogCandidates } from './catalogNames.js';

test('a misrecognized name has the similar catalog name among its candidates', () => {
  expect(listCatalogCandidates('stton wool')).toContain('cotton wool');
});

test('a candidate keeps the marker and the amount of its row', () => {
  expect(listCatalogCandidates('- 2 ldokie cutters x3')).toContain('- 2 cookie cutters x3');
});

test('text without a name has no candidates', () => {
  expect(listCatalogCandidates('12.50')).toEqual([]);
});
