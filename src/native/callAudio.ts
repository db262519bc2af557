import type { ServiceNotice } from './foregroundService';

/** `headset` is wired. */
export type AudioRoute = 'earpiece' | 'speaker' | 'headset' | 'bluetooth';

export interface AudioRoutes {
  available: AudioRoute[];
  selected: AudioRoute;
}

export interface AudioSessionOptions {
  /** The text of Android's ongoing notification. */
  notice: ServiceNotice;
  /** Called once after the start and after each change. A computer has only `speaker`. */
  onRoutesChange(routes: AudioRoutes): void;
}

export interface IncomingCallNotice extends ServiceNotice {
  callId: string;
  channelName: string;
  answerLabel: string;
  declineLabel: string;
}

export interface IncomingCallResponse {
  action: 'answer' | 'decline' | 'open';
  callId: string;
}

/** The sounds, audio routing and system notifications of a call. Every `stop` is idempotent. */
export interface CallAudio {
  /** Loops the ringtone and the vibration, as far as the ringer mode allows. */
  startRingtone(): void;
  stopRingtone(): void;
  /** Loops the tone that the caller hears. Call it during a session. */
  startRingback(): void;
  stopRingback(): void;
  /**
   * Takes the audio focus, selects a headset or else the earpiece, and keeps the audio running while
   * the screen is locked. Call it once the microphone is open.
   */
  startSession(options: AudioSessionOptions): Promise<void>;
  stopSession(): Promise<void>;
  selectRoute(route: AudioRoute): void;
  /** Shows a silent notification with Answer and Decline, which is full-screen on Android. */
  showIncomingCall(notice: IncomingCallNotice): Promise<void>;
  hideIncomingCall(): Promise<void>;
  /**
   * Sets the one handler of that notification's responses, and returns the function that removes it.
   * `answer` and `open` also bring the app to the foreground.
   */
  setResponseHandler(handler: (response: IncomingCallResponse) => void): () => void;
}
