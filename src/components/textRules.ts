import type { TFunction } from 'i18next';

import { countCodePoints } from '../api/limits';

export interface TextConstraints {
  /** In code points, after trimming. */
  limit: number;
  /** The error for blank text, which is valid without it. */
  requiredMessage?: string;
}

/** Returns the react-hook-form rules of a free-text field. */
export function createTextRules({ limit, requiredMessage }: TextConstraints, t: TFunction) {
  return {
    validate(text: string) {
      const length = countCodePoints(text.trim());
      if (length === 0) return requiredMessage ?? true;
      return length <= limit || t('errors.maxLength', { limit });
    },
  };
}
