import { toneColors } from '../components/tones';
import { avatarColors, colorsByScheme } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_OUTLINE_CONTRAST_RATIO = 3;

function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('the %s theme', scheme => {
  const colors = colorsByScheme[scheme];
  const textColors = ['text', 'textMuted', 'accent', 'danger', 'warning', 'success'] as const;
  const surfaces = ['background', 'surface', 'surfaceRaised'] as const;

  test.each([
    ...textColors.flatMap(foreground => surfaces.map(background => ({ foreground, background }))),
    ...Object.values(toneColors),
    { foreground: 'onAccent', background: 'accent' },
    { foreground: 'onAccent', background: 'danger' },
  ] as const)('keeps $foreground readable on $background', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO
    );
  });

  test.each(['background', 'surface'] as const)('keeps an input visible on %s', background => {
    expect(getContrastRatio(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(
      MIN_OUTLINE_CONTRAST_RATIO
    );
  });

  test.each(avatarColors)('keeps initials readable on %s', avatarColor => {
    expect(getContrastRatio(colors.onAvatar, avatarColor)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO
    );
  });
});
