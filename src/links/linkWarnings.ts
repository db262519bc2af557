import type { TFunction } from 'i18next';

import type { Link } from '../api/types';

/** A reason that is newer than the app gets a generic sentence. */
export function getWarningReason({ reason }: Link, t: TFunction): string {
  return t([`links.reasons.${reason ?? 'other'}`, 'links.reasons.other']);
}

/** Returns one link for each distinct notice that `links` need, warnings first. */
export function selectNoticeLinks(links: Link[]): Link[] {
  const suspiciousLinks = links.filter(link => link.verdict === 'suspicious');
  const linksByReason = new Map(suspiciousLinks.map(link => [link.reason, link]));
  const unknownLinks = links.filter(link => link.verdict === 'unknown');
  return [...linksByReason.values(), ...unknownLinks.slice(0, 1)];
}
