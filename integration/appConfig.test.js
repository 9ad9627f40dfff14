import { createRequire } from 'node:module';

const { expo } = createRequire(import.meta.url)('../client/app.json');

test("Android's backup is not narrowed to the secure store's rules", () => {
  expect(expo.plugins).toContainEqual([
    'expo-secure-store',
    expect.objectContaining({ configureAndroidBackup: false }),
  ]);
});

test('phones are locked to portrait', () => {
  expect(expo.orientation).toBe('portrait');
});
