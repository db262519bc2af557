export interface IceConfiguration {
  iceServers: { urls: string[]; username?: string; credential?: string }[];
  iceTransportPolicy: 'all' | 'relay';
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The values of `RTCPeerConnection.connectionState`. */
export type PeerConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerConnectionListener {
  /** Not called for the end-of-candidates marker. */
  onIceCandidate(candidate: IceCandidate): void;
  onStateChange(state: PeerConnectionState): void;
}

/** The `audioLevel` statistics, from 0 to 1. A level that is not reported yet is 0. */
export interface AudioLevels {
  /** From the `media-source` report. */
  local: number;
  /** From the `inbound-rtp` report. */
  remote: number;
}

/** An audio-only connection that sends the microphone and plays the remote track. */
export interface PeerConnection {
  /** Creates an offer, sets it as the local description and resolves its SDP. */
  createOffer(options: { iceRestart: boolean }): Promise<string>;
  /** Creates an answer, sets it as the local description and resolves its SDP. */
  createAnswer(): Promise<string>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getAudioLevels(): Promise<AudioLevels>;
  /** Stops playback and the listener's events. The microphone stays open. */
  close(): void;
}

export interface Microphone {
  /** Applies to every peer connection of this microphone. */
  setMuted(isMuted: boolean): void;
  createPeerConnection(
    configuration: IceConfiguration,
    listener: PeerConnectionListener
  ): PeerConnection;
  /** Stops the capture, which turns off the system's microphone indicator. */
  release(): void;
}

export interface WebRtc {
  /**
   * Request the `microphone` permission first. Rejects when there is no microphone or another app
   * holds it.
   */
  openMicrophone(): Promise<Microphone>;
}
