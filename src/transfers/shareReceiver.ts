import type { PickedFile } from '../native/mediaPicker';
import type { PendingShare, SharedFile, ShareTarget } from '../native/shareTarget';
import type { AppStore } from '../services/store';
import type { Transfers } from '../session/transfers';
import { coalesceRuns } from '../state/coalesce';
import { incomingShareChanged } from './transfersSlice';

function convertSharedFile({ mimeType, sizeBytes, durationMs, ...file }: SharedFile): PickedFile {
  const durationSec = durationMs === undefined ? undefined : durationMs / 1000;
  return { ...file, mime: mimeType, bytes: sizeBytes, durationSec };
}

function reportFailure(error: unknown) {
  console.warn('a pending share was not handled', error);
}

/** Queues the shares that have destinations, and offers the oldest other one to the share screen. */
export function startShareReceiver(
  shareTarget: ShareTarget,
  store: AppStore,
  transfers: Transfers
) {
  const dismissedIds = new Set<string>();
  let isStopped = false;

  async function queueShare({ id, text, files, destinations }: PendingShare) {
    await transfers.queueFiles({ destinations, text, files: files.map(convertSharedFile) });
    // Until the outbox is on disk, the share is the only lasting copy.
    if (!store.getState().device.failedStorageKeys.includes('outbox')) {
      await shareTarget.acknowledgeShare(id);
    }
  }

  const readShares = coalesceRuns(async () => {
    const shares = await shareTarget.getPendingShares();
    if (isStopped) {
      return;
    }
    const share = shares.find(
      ({ id, destinations }) => destinations.length === 0 && !dismissedIds.has(id)
    );
    store.dispatch(
      incomingShareChanged(share && { ...share, files: share.files.map(convertSharedFile) })
    );
    for (const addressedShare of shares.filter(({ destinations }) => destinations.length > 0)) {
      await queueShare(addressedShare).catch(reportFailure);
    }
  });

  function refreshShares() {
    readShares().catch(reportFailure);
  }

  const unsubscribe = shareTarget.subscribe(refreshShares);
  refreshShares();

  return {
    dismissShare(shareId: string) {
      dismissedIds.add(shareId);
      if (store.getState().transfers.incomingShare?.id === shareId) {
        store.dispatch(incomingShareChanged(undefined));
      }
      shareTarget.acknowledgeShare(shareId).catch(reportFailure);
      refreshShares();
    },
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
