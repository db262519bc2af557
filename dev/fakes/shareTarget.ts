import type { PendingShare, ShareContext, ShareTarget } from '../../src/native/shareTarget';

export interface FakeShareTarget extends ShareTarget {
  context: ShareContext | null;
  language?: 'th' | 'en';
  /** Adds a pending share, as another app does. Omitted fields are empty. */
  receive(content: Partial<PendingShare>): PendingShare;
}

export function createFakeShareTarget(): FakeShareTarget {
  const listeners = new Set<() => void>();
  let pendingShares: PendingShare[] = [];
  let shareCount = 0;

  const shareTarget: FakeShareTarget = {
    context: null,
    receive(content) {
      const receivedAt = Date.now();
      const share: PendingShare = {
        id: `share-${receivedAt}-${++shareCount}`,
        receivedAt,
        text: '',
        files: [],
        rejectedFiles: [],
        destinations: [],
        ...content,
      };
      pendingShares = [...pendingShares, share];
      listeners.forEach(listener => listener());
      return share;
    },
    getPendingShares: async () => pendingShares,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async acknowledgeShare(shareId) {
      pendingShares = pendingShares.filter(share => share.id !== shareId);
    },
    async publishContext(context) {
      shareTarget.context = context;
    },
    async publishLanguage(language) {
      shareTarget.language = language;
    },
    async clearContext() {
      shareTarget.context = null;
      pendingShares = pendingShares.filter(share => share.destinations.length === 0);
    },
  };
  return shareTarget;
}
