import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../dev/testing/async';
import { flushUpdates, renderWithApp } from '../../dev/testing/renderWithApp';
import type { RouteHandler } from '../../dev/testing/stubRouter';
import { LINK_CHECK_TIMEOUT_MS } from '../api/links';
import type { Link } from '../api/types';
import { Button } from '../components/Button';
import { useLinkOpening } from './useLinkOpening';

const CHECK_ROUTE = 'POST /links/check';
const url = 'https://rebar.test/';

function LinkButton({ verdict }: Pick<Link, 'verdict'>) {
  const { openLink, linkDialog } = useLinkOpening();
  return (
    <>
      <Button label="Link" onPress={() => openLink({ start: 0, length: 10, url, verdict })} />
      {linkDialog}
    </>
  );
}

async function renderLink(verdict: Link['verdict'], handleCheck: RouteHandler) {
  const routes = { [CHECK_ROUTE]: handleCheck };
  const app = await renderWithApp(<LinkButton verdict={verdict} />, { routes });
  return { ...app, openUrl: jest.spyOn(app.nativeModules.externalApps, 'openUrl') };
}

function pressLink() {
  fireEvent.press(screen.getByRole('button', { name: 'Link' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a link whose domain was blocked after sending asks before it opens', async () => {
  const { openUrl } = await renderLink('safe', () => ({
    url,
    verdict: 'suspicious',
    reason: 'blocked_domain',
  }));

  pressLink();

  expect(await screen.findByText(/The site is on the block list/)).toBeOnTheScreen();
  expect(openUrl).not.toHaveBeenCalled();
});

test('a link that was sent as suspicious asks even if the server now allows it', async () => {
  await renderLink('suspicious', () => ({ url, verdict: 'safe' }));

  pressLink();

  expect(await screen.findByText('Open this unsafe link?')).toBeOnTheScreen();
});

test('a link opens when its check times out', async () => {
  const { openUrl } = await renderLink('unknown', () => new Promise(() => {}));

  pressLink();
  await act(() => advanceTime(LINK_CHECK_TIMEOUT_MS));

  expect(openUrl).toHaveBeenCalledWith(url);
});

test('a link opens offline', async () => {
  const { openUrl, setOnline } = await renderLink('unknown', () => ({ url, verdict: 'unknown' }));
  await setOnline(false);

  pressLink();

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(url));
});

test('two taps during one check open the link once', async () => {
  const { openUrl } = await renderLink('unknown', () => ({ url, verdict: 'unknown' }));

  pressLink();
  pressLink();
  await flushUpdates();

  expect(openUrl).toHaveBeenCalledTimes(1);
});
