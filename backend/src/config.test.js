import { parseConfig } from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/tallybag',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'sign-in@example.com',
  AUTH_SECRET: 'a-secret-of-sufficient-length',
  BILLING_WEBHOOK_SECRET: 'whsec_c2VjcmV0LW9mLXN1ZmZpY2llbnQtbGVuZ3Ro',
};

test.each(Object.keys(ENVIRONMENT))('an empty %s is reported as missing', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name}: is required`);
});

test.each([
  ['AUTH_SECRET', 'short'],
  ['BILLING_WEBHOOK_SECRET', 'this is not base64!'],
  ['BILLING_CHECKOUT_URL', 'pay.example.com'],
  ['DATABASE_URL', 'localhost'],
  ['PORT', 'eighty'],
  ['SMTP_URL', 'smtp://localhost:submission'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '10.0.0.1, proxy.example.com'],
  ['AI_REQUESTS_PER_MINUTE', '0'],
])('%s=%s throws an error that names the setting', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test.each([
  [undefined, false],
  ['false', false],
  ['true', true],
  ['10.0.0.0/8, ::1', '10.0.0.0/8, ::1'],
])('TRUST_PROXY=%s is read as %s', (value, expected) => {
  expect(parseConfig({ ...ENVIRONMENT, TRUST_PROXY: value }).trustProxy).toBe(expected);
});
