import type { PendingShare, ShareContext, ShareIntake } from '../../src/native/shareIntake';

export interface FakeShareIntake extends ShareIntake {
  context: ShareContext | null;
  language?: 'th' | 'en';
  /** Adds a pending share, as another app does. Omitted fields are empty. */
  receive(content: Partial<PendingShare>): PendingShare;
}

export function createFakeShareIntake(): FakeShareIntake {
  const listeners = new Set<() => void>();
  let pendingShares: PendingShare[] = [];
  let shareCount = 0;

  const shareIntake: FakeShareIntake = {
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
      shareIntake.context = context;
    },
    async publishLanguage(language) {
      shareIntake.language = language;
    },
    async clearContext() {
      shareIntake.context = null;
      pendingShares = pendingShares.filter(share => share.destinations.length === 0);
    },
  };
  return shareIntake;
}
