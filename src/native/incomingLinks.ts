/** Receives the `nangan://` links that the system opens with this app. */
export interface IncomingLinks {
  /**
   * Sets the one handler, and returns the function that removes it. Each link is delivered once.
   * The last link that arrives without a handler, such as the one that launched the app, waits for
   * the next handler.
   */
  setHandler(handler: (url: string) => void): () => void;
}

export interface LinkQueue extends IncomingLinks {
  receive(url: string): void;
}

export function createLinkQueue(): LinkQueue {
  let currentHandler: ((url: string) => void) | undefined;
  let pendingUrl: string | undefined;

  function deliverPendingUrl() {
    const url = pendingUrl;
    if (url && currentHandler) {
      pendingUrl = undefined;
      currentHandler(url);
    }
  }

  return {
    receive(url) {
      pendingUrl = url;
      deliverPendingUrl();
    },
    setHandler(handler) {
      currentHandler = handler;
      deliverPendingUrl();
      return () => {
        if (currentHandler === handler) {
          currentHandler = undefined;
        }
      };
    },
  };
}
