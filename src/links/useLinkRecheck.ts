import type { Link } from '../api/types';
import { useServices } from '../state/ServicesContext';

/**
 * Returns a function that screens a link by the server's current rules, which can have changed
 * since it was sent. A suspicious link stays so, and without an answer a link keeps its verdict.
 */
export function useLinkRecheck() {
  const { session, store } = useServices();

  return async function recheckLink(link: Link): Promise<Link> {
    if (link.verdict === 'suspicious' || store.getState().device.isOffline) return link;
    try {
      const { verdict, reason } = await session.getEngine().api.links.check(link.url);
      return { ...link, verdict, reason };
    } catch {
      return link;
    }
  };
}
