import type { NotificationResponse, NotificationResponseHandler } from './notifications';

/** Holds notification responses until the app sets a handler. */
export function createResponseQueue() {
  let currentHandler: NotificationResponseHandler | undefined;
  const pendingDeliveries: ((handler: NotificationResponseHandler) => void)[] = [];

  return {
    /** Settles when a handler has finished with `response`. */
    async deliver(response: NotificationResponse): Promise<void> {
      const handler =
        currentHandler ??
        (await new Promise<NotificationResponseHandler>(resolve =>
          pendingDeliveries.push(resolve)
        ));
      await handler(response);
    },
    setHandler(handler: NotificationResponseHandler): () => void {
      currentHandler = handler;
      pendingDeliveries.splice(0).forEach(resolve => resolve(handler));
      return () => {
        if (currentHandler === handler) {
          currentHandler = undefined;
        }
      };
    },
  };
}
