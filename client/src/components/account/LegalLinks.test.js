import { screen } from '@testing-library/react-native';
import { findControl, pressControl, renderApp } from '../../../test/renderApp.js';

const LEGAL_URLS = { privacyPolicy: 'https://shop.test/privacy', terms: 'https://shop.test/terms' };

async function openSettings(legalUrls) {
  const openUrl = jest.fn();
  await renderApp({ services: { legalUrls, linking: { openUrl } } });
  await pressControl('Settings');
  return openUrl;
}

test.each([
  ['Privacy policy', LEGAL_URLS.privacyPolicy],
  ['Terms of use', LEGAL_URLS.terms],
])('"%s" in Settings opens the operator’s page', async (label, url) => {
  const openUrl = await openSettings(LEGAL_URLS);

  await pressControl(label, 'link');

  expect(openUrl).toHaveBeenCalledWith(url);
});

test('a link whose URL is not set is omitted', async () => {
  await openSettings({ ...LEGAL_URLS, terms: undefined });

  await findControl('Privacy policy', 'link');

  expect(screen.queryByRole('link', { name: 'Terms of use' })).toBeNull();
});
