import { Linking } from 'react-native';

import { createLinkQueue, type IncomingLinks } from '../incomingLinks';

export function createIncomingLinks(): IncomingLinks & { readLaunchLink(): Promise<void> } {
  const { receive, setHandler } = createLinkQueue();
  Linking.addEventListener('url', ({ url }) => receive(url));

  return {
    setHandler,
    /**
     * Call it each time the root component mounts. On Android the process outlives its activity,
     * and a link that starts a new activity raises no `url` event.
     */
    async readLaunchLink() {
      const url = await Linking.getInitialURL();
      if (url) {
        receive(url);
      }
    },
  };
}
