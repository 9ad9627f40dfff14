import { getNetworkKey } from './getNetworkKey.js';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::'],
  ['fe80::1%eth0', 'fe80::'],
  ['unknown', 'unknown'],
  [undefined, 'undefined'],
])('%s is counted as %s', (ip, expected) => {
  expect(getNetworkKey(ip)).toBe(expected);
});
