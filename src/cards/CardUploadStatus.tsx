import { UploadStatus } from '../media/UploadStatus';
import { useDiscardConfirmation } from '../messages/useDiscardConfirmation';

/** Cancelling asks first, because it also deletes what was typed in the card's form. */
export function CardUploadStatus({ entryId }: { entryId: string }) {
  const { confirmDiscard, confirmationDialog } = useDiscardConfirmation(entryId);
  return (
    <>
      <UploadStatus entryId={entryId} onCancel={confirmDiscard} />
      {confirmationDialog}
    </>
  );
}
