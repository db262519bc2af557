export const links = {
  suspicious: 'This link looks unsafe',
  unknown: 'Unfamiliar site. Open with care.',
  confirmTitle: 'Open this unsafe link?',
  advice: 'Never enter a password, code or card number there.',
  openAnyway: 'Open anyway',
  openFailed: 'No app on this phone can open the link.',
  reasons: {
    blocked_domain: 'The site is on the block list.',
    embedded_credentials: 'The address hides where it really goes.',
    ip_address: 'It goes to a number instead of a site name.',
    lookalike_domain: 'It imitates a well-known site.',
    mixed_scripts: 'Its name mixes look-alike letters.',
    executable_download: 'It downloads an app or a program.',
    sensitive_path: 'Sign-in or payment on an unfamiliar site.',
    other: 'It didn’t pass the safety check.',
  },
};
