export interface ServiceNotice {
  title: string;
  body: string;
}

/**
 * Keeps the process, its timers and its socket running while no screen is visible. Only Android has
 * such a service; elsewhere both methods resolve without effect.
 */
export interface ForegroundService {
  /**
   * Starts the service or updates its notice. Await `Notifications.configure` first. Android can
   * refuse a start from the background, so call it again on each return to the foreground.
   */
  start(notice: ServiceNotice): Promise<void>;
  stop(): Promise<void>;
}
