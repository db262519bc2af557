import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { useErrorToast } from '../components/useErrorToast';
import type { TimelineMessage } from '../messages/timelineRows';
import { useNativeModules } from '../native/NativeModulesContext';
import { useUserNames } from '../users/useUserNames';
import { resolveMentions } from './previewText';

/** Returns a function that copies a message's text, with the present names of mentioned users. */
export function useCopyMessage(): (message: TimelineMessage) => void {
  const { t } = useTranslation();
  const { clipboard } = useNativeModules();
  const userNames = useUserNames();
  const showToast = useToast();
  const showError = useErrorToast();
  return message => {
    clipboard
      .setText(resolveMentions(message, userNames, t))
      .then(() => showToast(t('chat.message.copied')), showError);
  };
}
