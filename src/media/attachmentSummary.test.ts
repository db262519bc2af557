import { createI18n } from '../i18n/createI18n';
import { getAttachmentSummary } from './attachmentSummary';

const { t } = createI18n('en');

test.each([
  ['image', 1, 'Photo'],
  ['image', 3, '3 photos'],
  ['video', 1, 'Video'],
  ['file', 1, 'plan.pdf'],
  ['audio', 2, '2 files'],
] as const)('summarises kind %s with count %i as %s', (kind, count, expected) => {
  expect(getAttachmentSummary({ kind, name: 'plan.pdf' }, count, t)).toBe(expected);
});

test('is empty without an attachment', () => {
  expect(getAttachmentSummary(undefined, 0, t)).toBe('');
});
