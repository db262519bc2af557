import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errors';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => Promise<unknown> | void;
}

/**
 * Asks before running an action. The caller renders `confirmationDialog`, which stays open with
 * the cause when `onConfirm` rejects.
 */
export function useConfirmDialog() {
  const { t } = useTranslation();
  // The request outlives `status`, so that the dialog keeps its text while it fades out.
  const [request, setRequest] = useState<ConfirmationRequest>();
  const [status, setStatus] = useState<'closed' | 'open' | 'pending'>('closed');
  const [errorMessage, setErrorMessage] = useState<string>();

  function requestConfirmation(nextRequest: ConfirmationRequest) {
    setRequest(nextRequest);
    setErrorMessage(undefined);
    setStatus('open');
  }

  async function runAction({ onConfirm }: ConfirmationRequest) {
    if (status !== 'open') return;
    setStatus('pending');
    try {
      await onConfirm();
      setStatus('closed');
    } catch (error) {
      setErrorMessage(getErrorMessage(error, t));
      setStatus('open');
    }
  }

  const confirmationDialog = request && (
    <ConfirmDialog
      {...request}
      visible={status !== 'closed'}
      loading={status === 'pending'}
      error={errorMessage}
      onConfirm={() => void runAction(request)}
      onCancel={() => setStatus('closed')}
    />
  );
  return { requestConfirmation, confirmationDialog };
}
