/** Holds the responses to notifications until the app sets a handler. */
export function createResponseQueue<Response>() {
  type Handler = (response: Response) => void | Promise<void>;
  let currentHandler: Handler | undefined;
  const pendingDeliveries: ((handler: Handler) => void)[] = [];

  return {
    /** Settles when a handler has finished with `response`. */
    async deliver(response: Response): Promise<void> {
      const handler =
        currentHandler ?? (await new Promise<Handler>(resolve => pendingDeliveries.push(resolve)));
      await handler(response);
    },
    setHandler(handler: Handler): () => void {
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
