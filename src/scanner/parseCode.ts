export interface ParsedCode {
  kind: 'contact' | 'invite' | 'desktop';
  code: string;
}

/** The screen that handles each kind of code. */
export const CODE_ROUTES = {
  contact: 'ScannedContact',
  invite: 'JoinGroup',
  desktop: 'LinkDesktop',
} as const;

const APP_URL = /^nangan:\/\/(contact|invite|desktop)\/([\w-]{1,128})\/?(?:[?#].*)?$/i;
const WEB_URL = /^https?:\/\/[^\s?#]+\/open\/(contact|invite)\/([\w-]{1,128})\/?(?:[?#].*)?$/i;

/**
 * Parses `nangan://<kind>/<code>` and `<server>/open/<kind>/<code>`. The host is ignored: the code
 * is only ever sent to the app's own server.
 */
export function parseCode(text: string): ParsedCode | undefined {
  const [, kind, code] = APP_URL.exec(text.trim()) ?? WEB_URL.exec(text.trim()) ?? [];
  return kind && code ? { kind: kind.toLowerCase() as ParsedCode['kind'], code } : undefined;
}
