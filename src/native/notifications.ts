/** `messages` and `important` alert the user. `connection` holds the silent service notification. */
export type NotificationChannel = 'messages' | 'important' | 'connection';

export interface NotificationLabels {
  channelNames: Record<NotificationChannel, string>;
  confirmAction: string;
}

/** The fields of the server's notification that identify what it refers to. */
export interface NotificationTarget {
  /** A notification replaces the displayed one that has the same tag. */
  tag: string;
  kind: string;
  roomId: string;
  messageId?: string;
  seq: number;
}

export interface LocalNotification extends NotificationTarget {
  title: string;
  body: string;
  channel: Exclude<NotificationChannel, 'connection'>;
  hasConfirmAction: boolean;
}

export interface NotificationResponse {
  action: 'open' | 'confirm';
  target: NotificationTarget;
}

/** The system can suspend a background process once the returned promise settles. */
export type NotificationResponseHandler = (response: NotificationResponse) => void | Promise<void>;

export interface Notifications {
  /** Creates or renames the channels. Await it before `show`, and repeat it for a new language. */
  configure(labels: NotificationLabels): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Includes notifications from earlier launches and from the push relay. */
  listDisplayed(): Promise<NotificationTarget[]>;
  withdraw(tags: string[]): Promise<void>;
  /**
   * Sets the one handler of taps and actions, and returns the function that removes it. Responses
   * that occur without a handler, such as the tap that launched the app, wait for the next one.
   */
  setResponseHandler(handler: NotificationResponseHandler): () => void;
  /**
   * Resolves the APNs token on iOS once notifications are permitted, and null otherwise. It stays
   * pending while the device is offline, and rejects when registration fails.
   */
  getPushToken(): Promise<string | null>;
}
