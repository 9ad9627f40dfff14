import { screen } from '@testing-library/react-native';
import { createAccountRoutes, SIGN_IN_CODE } from '../../../test/accountFixtures.js';
import { openTab, requestCode } from '../../../test/accountSteps.js';
import { findControl, pressControl, renderApp, typeText } from '../../../test/renderApp.js';

const LONG_CODE = '1234-5678-9012-3456-7890';

function announceLongCode() {
  return { data: { expiresInSeconds: 600, isLongCode: true } };
}

function verifyLongCode({ data }) {
  return JSON.parse(data).code === '12345678901234567890'
    ? { data: { token: 'new-token', accountId: 'account-1' } }
    : { status: 401, data: { code: 'too_many_attempts' } };
}

/** Returns the routes, which the test may change. */
async function renderCodeStep(routeOverrides) {
  const routes = {
    ...createAccountRoutes(),
    'POST /auth/verify': verifyLongCode,
    ...routeOverrides,
  };
  await renderApp({ routes });
  await openTab('Settings');
  await pressControl('Sign in');
  await requestCode();
  return routes;
}

test('a long code is typed in groups and signs in at its last digit', async () => {
  await renderCodeStep({ 'POST /auth/code': announceLongCode });

  await typeText('20-digit code', '1234567890123456789');
  expect(screen.getByDisplayValue('1234-5678-9012-3456-789')).toBeOnTheScreen();
  await typeText('20-digit code', LONG_CODE);

  expect(await findControl('Account, sam@example.com')).toBeOnTheScreen();
});

test('a digit deleted inside a long code does not regroup the text', async () => {
  await renderCodeStep({ 'POST /auth/code': announceLongCode });
  await typeText('20-digit code', '123450789012');

  await typeText('20-digit code', '1234-578-9012');

  expect(screen.getByLabelText('20-digit code')).toHaveDisplayValue('1234-578-9012');
});

test('the six-digit field keeps its caret, without which Android offers no Paste', async () => {
  await renderCodeStep();

  expect(await screen.findByLabelText('6-digit code')).not.toHaveProp('caretHidden');
});

test('a long code pasted into the six-digit field signs in', async () => {
  await renderCodeStep();

  await typeText('6-digit code', LONG_CODE);

  expect(await findControl('Account, sam@example.com')).toBeOnTheScreen();
});

test('a resend that announces a long code shows the long field', async () => {
  const routes = await renderCodeStep();
  await typeText('6-digit code', '111111');
  routes['POST /auth/code'] = announceLongCode;

  await pressControl('Send a new code');

  expect(await screen.findByLabelText('20-digit code')).toHaveDisplayValue('');
});

test('the long field also takes a pending six-digit code', async () => {
  const { 'POST /auth/verify': verifyShortCode } = createAccountRoutes();
  await renderCodeStep({
    'POST /auth/code': announceLongCode,
    'POST /auth/verify': verifyShortCode,
  });
  await typeText('20-digit code', `Your code is ${SIGN_IN_CODE}. It works for 10 minutes.`);

  await pressControl('Use this as my 6-digit code');

  expect(await findControl('Account, sam@example.com')).toBeOnTheScreen();
});
