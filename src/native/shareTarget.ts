/** A file that another app shared, copied to this app's private storage. */
export interface SharedFile {
  /** A `file://` URI that stays valid until the share is acknowledged. */
  uri: string;
  name: string;
  /** A photo is an upright JPEG of at most 2,048 px. Anything undecodable is a `file`. */
  kind: 'image' | 'video' | 'file';
  mimeType: string;
  sizeBytes: number;
  /** Pixels of the image, or of the poster of a video. */
  width?: number;
  height?: number;
  durationMs?: number;
  /** A `file://` URI of a video's JPEG poster. */
  posterUri?: string;
}

/** A shared item that was not copied. */
export interface RejectedFile {
  name: string;
  reason: 'too_large' | 'video_too_long' | 'too_many' | 'unreadable';
}

export interface ShareDestination {
  roomId: string;
  /** The extension may have sent this message already; reusing the ID prevents a duplicate. */
  clientMessageId: string;
}

export interface PendingShare {
  id: string;
  /** Milliseconds since the Unix epoch. */
  receivedAt: number;
  /** The shared link or text, or the caption of the files. Empty if there is none. */
  text: string;
  files: SharedFile[];
  rejectedFiles: RejectedFile[];
  /**
   * Empty when the user has yet to choose chats. Otherwise the chats that were chosen in the iOS
   * extension and for which it received no confirmation from the server.
   */
  destinations: ShareDestination[];
}

export interface ShareChat {
  roomId: string;
  title: string;
  isGroup: boolean;
}

/** What the iOS extension needs to show its picker and to send without the app. */
export interface ShareContext {
  serverUrl: string;
  /** In display order, limited to the chats that the user can send to. */
  chats: ShareChat[];
}

/** Receives the items that other apps share with this one. */
export interface ShareTarget {
  /** Returns the shares that are not acknowledged, oldest first. They survive a restart. */
  getPendingShares(): Promise<PendingShare[]>;
  /**
   * Calls `listener` when the pending shares may have changed. Returns the function that
   * unsubscribes it.
   */
  subscribe(listener: () => void): () => void;
  /** Deletes a share and its files. An unknown `shareId` is ignored. */
  acknowledgeShare(shareId: string): Promise<void>;
  publishContext(context: ShareContext): Promise<void>;
  publishLanguage(language: 'th' | 'en'): Promise<void>;
  /**
   * Deletes what belongs to the account that signed out: the context, and the pending shares that
   * have destinations.
   */
  clearContext(): Promise<void>;
}
