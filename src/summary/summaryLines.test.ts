import { splitSummary } from './summaryLines';

test.each(['• Pour at 06:30', '- Pour at 06:30', '  * Pour at 06:30'])(
  '%j is a bullet line',
  line => {
    expect(splitSummary(line)).toEqual([{ text: 'Pour at 06:30', hasBullet: true }]);
  }
);

test('a minus sign is not a bullet', () => {
  expect(splitSummary('-3.50 m is flooded')).toEqual([
    { text: '-3.50 m is flooded', hasBullet: false },
  ]);
});

test('blank lines are left out', () => {
  expect(splitSummary('Decisions\r\n\r\nProblems').map(({ text }) => text)).toEqual([
    'Decisions',
    'Problems',
  ]);
});
