export const status = {
  label: 'Your status',
  options: {
    available: 'Available',
    busy: 'Busy',
    meeting: 'In a meeting',
    on_call: 'On a call',
  },
};
