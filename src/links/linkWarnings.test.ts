import type { Link } from '../api/types';
import { selectNoticeLinks } from './linkWarnings';

function createLink(verdict: Link['verdict'], reason?: Link['reason']): Link {
  return { start: 0, length: 6, url: 'https://a.test', verdict, reason };
}

test('safe links need no notice', () => {
  expect(selectNoticeLinks([createLink('safe')])).toEqual([]);
});

test('each distinct notice appears once, warnings first', () => {
  const unknown = createLink('unknown');
  const address = createLink('suspicious', 'ip_address');
  const download = createLink('suspicious', 'executable_download');

  expect(selectNoticeLinks([unknown, address, unknown, download, address])).toEqual([
    address,
    download,
    unknown,
  ]);
});
