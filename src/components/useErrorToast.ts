import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errors';
import { useToast } from './Toast';

/** Returns a function that shows the cause of a failed action that has no form. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return error => showToast(getErrorMessage(error, t));
}
