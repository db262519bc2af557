import type {
  AudioLevels,
  IceCandidate,
  PeerConnection,
  PeerConnectionListener,
  PeerConnectionState,
  SessionDescription,
} from './webRtc';

export const MICROPHONE_CONSTRAINTS = { audio: true, video: false };

interface StatsReport {
  type: string;
  audioLevel?: number;
}

/** The part of the W3C RTCPeerConnection that browsers and react-native-webrtc both implement. */
export interface RtcConnection {
  readonly connectionState: PeerConnectionState;
  readonly localDescription: { sdp: string } | null;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: IceCandidate | null }) => void
  ): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  restartIce(): void;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getStats(): Promise<{ forEach(callback: (report: StatsReport) => void): void }>;
  close(): void;
}

interface RtcStream {
  getTracks(): { enabled: boolean; stop(): void }[];
}

export function setStreamMuted(stream: RtcStream, isMuted: boolean): void {
  for (const track of stream.getTracks()) {
    track.enabled = !isMuted;
  }
}

export function stopStream(stream: RtcStream): void {
  stream.getTracks().forEach(track => track.stop());
}

async function getAudioLevels(connection: RtcConnection): Promise<AudioLevels> {
  const levels = { local: 0, remote: 0 };
  (await connection.getStats()).forEach(({ type, audioLevel = 0 }) => {
    if (type === 'media-source') {
      levels.local = audioLevel;
    } else if (type === 'inbound-rtp') {
      levels.remote = audioLevel;
    }
  });
  return levels;
}

/** `connection` must already have the microphone's track. */
export function adaptConnection(
  connection: RtcConnection,
  listener: PeerConnectionListener
): PeerConnection {
  let isClosed = false;

  connection.addEventListener('icecandidate', event => {
    if (!isClosed && event.candidate?.candidate) {
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      listener.onIceCandidate({ candidate, sdpMid, sdpMLineIndex });
    }
  });
  connection.addEventListener('connectionstatechange', () => {
    if (!isClosed) {
      listener.onStateChange(connection.connectionState);
    }
  });

  /** The signalling state determines whether the description is an offer or an answer. */
  async function createLocalDescription(): Promise<string> {
    await connection.setLocalDescription();
    return connection.localDescription!.sdp;
  }

  return {
    createOffer({ iceRestart }) {
      if (iceRestart) {
        connection.restartIce();
      }
      return createLocalDescription();
    },
    createAnswer: createLocalDescription,
    setRemoteDescription: description => connection.setRemoteDescription(description),
    addIceCandidate: candidate => connection.addIceCandidate(candidate),
    getAudioLevels: () => getAudioLevels(connection),
    close() {
      isClosed = true;
      connection.close();
    },
  };
}
