import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

import { adaptConnection, MICROPHONE_CONSTRAINTS, setStreamMuted, stopStream } from '../rtcAdapter';
import type { WebRtc } from '../webRtc';

/** The library plays a remote audio track by itself. */
export const webRtc: WebRtc = {
  async openMicrophone() {
    const stream = await mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS);
    return {
      setMuted: isMuted => setStreamMuted(stream, isMuted),
      createPeerConnection(configuration, listener) {
        const connection = new RTCPeerConnection(configuration);
        stream.getTracks().forEach(track => connection.addTrack(track, stream));
        return adaptConnection(connection, listener);
      },
      release() {
        stopStream(stream);
        // Stopping a track only disables it. This frees the native source.
        stream.release();
      },
    };
  },
};
