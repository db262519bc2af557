export const forwarding = {
  title: 'Forward to',
  label: 'Forwarded',
};
