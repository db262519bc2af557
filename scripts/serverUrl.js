const DEBUG_SERVER_URL = 'http://127.0.0.1:8080';

/**
 * Returns the server origin to build into the app from `setting`, the value of NANGAN_SERVER_URL.
 * A release build requires HTTPS. A debug build defaults to the dev server.
 *
 * @param {string | undefined} setting
 * @param {{ isRelease: boolean }} options
 * @returns {string}
 */
function resolveServerUrl(setting, { isRelease }) {
  if (!setting && !isRelease) {
    return DEBUG_SERVER_URL;
  }
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = setting && URL.canParse(setting) ? new URL(setting) : null;
  if (!url || !protocols.includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `NANGAN_SERVER_URL must be an ${protocols.join(' or ')} URL without a path, ` +
        `such as https://chat.example.com; received "${setting ?? ''}"`
    );
  }
  return url.origin;
}

module.exports = { resolveServerUrl };
