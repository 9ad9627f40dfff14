import { removeMarkers } from './removeMarkers.js';

test.each(['-milk', '• milk', '. milk', '() milk', '(x) milk', 'o milk', '7) milk'])(
  'removes the marker of "%s"',
  (text) => {
    expect(removeMarkers([text])).toEqual(['milk']);
  },
);

test('removes row numbers whose periods were not read', () => {
  const texts = ['1 milk', '2tea', '3 jam', '5 rice'];

  expect(removeMarkers(texts)).toEqual(['milk', 'tea', 'jam', 'rice']);
});

test('separates a row number from the amount after it', () => {
  expect(removeMarkers(['1.milk', '2.3kg rice', '3.jam'])).toEqual(['milk', '3kg rice', 'jam']);
});

test('keeps quantities that are not a sequence', () => {
  const texts = ['1 milk', '2 limes', '1.5kg rice', '2 leeks'];

  expect(removeMarkers(texts)).toEqual(['1 milk', '2 limes', '1.5kg rice', '2 leeks']);
});
