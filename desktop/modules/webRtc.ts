import {
  adaptConnection,
  MICROPHONE_CONSTRAINTS,
  setStreamMuted,
  stopStream,
} from '../../src/native/rtcAdapter';
import type { WebRtc } from '../../src/native/webRtc';

export const webRtc: WebRtc = {
  async openMicrophone() {
    const stream = await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS);
    return {
      setMuted: isMuted => setStreamMuted(stream, isMuted),
      createPeerConnection(configuration, listener) {
        const connection = new RTCPeerConnection(configuration);
        stream.getTracks().forEach(track => connection.addTrack(track, stream));

        // A browser plays a remote track only through a media element.
        const output = new Audio();
        output.autoplay = true;
        connection.addEventListener('track', ({ track }) => {
          output.srcObject = new MediaStream([track]);
        });

        const adapter = adaptConnection(connection, listener);
        return {
          ...adapter,
          close() {
            adapter.close();
            output.srcObject = null;
          },
        };
      },
      release: () => stopStream(stream),
    };
  },
};
