import { typography } from './tokens';

test.each(Object.entries(typography))(
  '%s text leaves room for stacked Thai marks',
  (_variant, { fontSize, lineHeight }) => {
    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.5);
  }
);
