import { parseInvitationCode } from './invitationCode.js';

test.each([
  '7KQM-2XWD-9HTB-4RN1',
  ' 7kqm 2xwd 9htb 4rn1\n',
  '7KQM2XWD9HTB4RNl',
  '7KQM–2XWD–9HTB–4RN1',
  'tallybag://join/7KQM-2XWD-9HTB-4RN1',
  'Join “Party” with the code 7KQM-2XWD-9HTB-4RN1.',
  'Join my list “Back-pack-trip-2027” and enter 7KQM-2XWD-9HTB-4RN1.',
  'Join “Back-pack-trip-2027”: https://example.com/join/7KQM-2XWD-9HTB-4RN1 bike-ride-next-week',
])('%j is read as the canonical code', (text) => {
  expect(parseInvitationCode(text)).toBe('7KQM-2XWD-9HTB-4RN1');
});

test.each(['', '7KQM-2XWD-9HTB', 'https://example.com/join'])('%j contains no code', (text) => {
  expect(parseInvitationCode(text)).toBeNull();
});
