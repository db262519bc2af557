import type { Schemas } from '../api/types';
import type { AudioLevels, IceConfiguration, Microphone } from '../native/webRtc';
import { createPeerLink, type LinkSignal, type LinkStatus, type PeerLink } from './peerLink';

type Participant = Schemas['CallParticipant'];

interface MeshOptions {
  microphone: Microphone;
  sendSignal(toPeerId: string, signal: LinkSignal): void;
  /** Receives the status of each link by peer ID. */
  onStatusChange(linkStatuses: Record<string, LinkStatus>): void;
}

/** Keeps one link to each other participant of a call. */
export function createMesh({ microphone, sendSignal, onStatusChange }: MeshOptions) {
  const links = new Map<string, PeerLink>();
  let currentPeerId: string | undefined;
  let currentParticipants: Participant[] = [];

  function reportStatuses() {
    onStatusChange(
      Object.fromEntries([...links].map(([peerId, link]) => [peerId, link.getStatus()]))
    );
  }

  function closeLinks(isObsolete: (peerId: string) => boolean) {
    for (const [peerId, link] of [...links].filter(([id]) => isObsolete(id))) {
      link.close();
      links.delete(peerId);
    }
  }

  function hasSocketReturned({ peerId, connected }: Participant) {
    return connected && currentParticipants.some(old => old.peerId === peerId && !old.connected);
  }

  return {
    /** `participants` is in joining order, and the later one of each pair makes the offers. */
    update(participants: Participant[], selfPeerId: string, configuration: IceConfiguration) {
      const peerIds = participants.map(({ peerId }) => peerId);
      closeLinks(peerId => selfPeerId !== currentPeerId || !peerIds.includes(peerId));
      participants
        .filter(hasSocketReturned)
        .forEach(({ peerId }) => links.get(peerId)?.restartIfDisconnected());
      for (const peerId of peerIds.filter(id => id !== selfPeerId && !links.has(id))) {
        const link = createPeerLink({
          microphone,
          configuration,
          isOfferer: peerIds.indexOf(selfPeerId) > peerIds.indexOf(peerId),
          sendSignal: signal => sendSignal(peerId, signal),
          onStatusChange: reportStatuses,
        });
        links.set(peerId, link);
      }
      currentPeerId = selfPeerId;
      currentParticipants = participants;
      reportStatuses();
    },

    /** Returns false when no link to `fromPeerId` exists. */
    receiveSignal(fromPeerId: string, signal: LinkSignal): boolean {
      links.get(fromPeerId)?.receiveSignal(signal);
      return links.has(fromPeerId);
    },

    /** Resolves the level of each participant by peer ID, this device included. */
    async getAudioLevels(): Promise<Map<string, number>> {
      const entries = await Promise.all(
        [...links].map(async ([peerId, link]): Promise<[string, AudioLevels]> => [
          peerId,
          await link.getAudioLevels(),
        ])
      );
      const levels = new Map(entries.map(([peerId, { remote }]) => [peerId, remote]));
      if (currentPeerId) {
        levels.set(currentPeerId, Math.max(0, ...entries.map(([, { local }]) => local)));
      }
      return levels;
    },

    requireRestart: () => links.forEach(link => link.requireRestart()),
    restartDisconnectedLinks: () => links.forEach(link => link.restartIfDisconnected()),
    close: () => closeLinks(() => true),
  };
}
