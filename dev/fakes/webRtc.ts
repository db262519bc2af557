import type {
  AudioLevels,
  PeerConnection,
  PeerConnectionListener,
  WebRtc,
} from '../../src/native/webRtc';

export interface FakePeerConnection extends PeerConnection {
  /** A test reports candidates and states through this. */
  listener: PeerConnectionListener;
  levels: AudioLevels;
  isClosed: boolean;
}

export interface FakeWebRtc extends WebRtc {
  isMicrophoneOpen: boolean;
  isMuted: boolean;
  /** Makes `openMicrophone` reject. */
  isBroken: boolean;
  connections: FakePeerConnection[];
}

function createFakeConnection(listener: PeerConnectionListener): FakePeerConnection {
  const connection: FakePeerConnection = {
    listener,
    levels: { local: 0, remote: 0 },
    isClosed: false,
    createOffer: async ({ iceRestart }) => (iceRestart ? 'restart-offer' : 'offer'),
    createAnswer: async () => 'answer',
    setRemoteDescription: async () => undefined,
    addIceCandidate: async () => undefined,
    getAudioLevels: async () => connection.levels,
    close() {
      connection.isClosed = true;
    },
  };
  return connection;
}

export function createFakeWebRtc(): FakeWebRtc {
  const webRtc: FakeWebRtc = {
    isMicrophoneOpen: false,
    isMuted: false,
    isBroken: false,
    connections: [],
    async openMicrophone() {
      if (webRtc.isBroken) {
        throw new Error('the microphone is unavailable');
      }
      webRtc.isMicrophoneOpen = true;
      webRtc.isMuted = false;
      return {
        setMuted(isMuted) {
          webRtc.isMuted = isMuted;
        },
        createPeerConnection(_configuration, listener) {
          const connection = createFakeConnection(listener);
          webRtc.connections.push(connection);
          return connection;
        },
        release() {
          webRtc.isMicrophoneOpen = false;
        },
      };
    },
  };
  return webRtc;
}
