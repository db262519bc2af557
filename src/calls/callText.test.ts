import { createCall } from '../../dev/testing/callFixtures';
import { createI18n } from '../i18n/createI18n';
import { describeOutcome, getCallPreview } from './callText';

const { t } = createI18n('en');

it.each([
  ['ended', 'me', 'Voice call · 3:12'],
  ['declined', 'me', 'Voice call · Declined'],
  ['missed', 'me', 'Voice call · No answer'],
  ['missed', 'u2', 'Missed call'],
  ['busy', 'me', 'Voice call · On another call'],
  ['busy', 'u2', 'Missed call · You were on another call'],
] as const)('describes a direct call in state %s to user %s', (state, userId, expected) => {
  expect(getCallPreview(createCall({ state, durationSec: 192 }), userId, t)).toBe(expected);
});

it('gives an ended group call its duration and attendance', () => {
  const attendeeIds = ['me', 'u2', 'u3'];
  const call = createCall({ kind: 'group', state: 'ended', durationSec: 65, attendeeIds });
  expect(getCallPreview(call, 'me', t)).toBe('Group call ended · 1:05 · 3 joined');
});

it('explains any other refusal with the text of its error code', () => {
  expect(describeOutcome('call_in_progress', t).message).toBe(t('errors.codes.call_in_progress'));
});
