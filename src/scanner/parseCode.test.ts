import { parseCode } from './parseCode';

test.each([
  ['nangan://contact/AB12', 'contact', 'AB12'],
  ['nangan://desktop/a_B-9', 'desktop', 'a_B-9'],
  [' NANGAN://INVITE/AB12/\n', 'invite', 'AB12'],
  ['https://chat.example/open/invite/AB12?from=line', 'invite', 'AB12'],
  ['http://10.0.2.2:8080/crew/open/contact/AB12', 'contact', 'AB12'],
])('%j is a %s code', (text, kind, code) => {
  expect(parseCode(text)).toEqual({ kind, code });
});

test.each([
  '',
  'WIFI:S:Site office;;',
  'nangan://invite/',
  'nangan://room/AB12',
  'nangan://invite/AB12/extra',
  'https://chat.example/?next=/open/invite/AB12',
  'https://chat.example/open/desktop/AB12',
  `nangan://invite/${'A'.repeat(129)}`,
])('%j is not a code', text => {
  expect(parseCode(text)).toBeUndefined();
});
