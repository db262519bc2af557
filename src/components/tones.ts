import type { ColorName } from '../theme';

export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

/** Text and tinted background pairs for status surfaces. */
export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentSoft' },
  neutral: { foreground: 'text', background: 'surfaceRaised' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};
