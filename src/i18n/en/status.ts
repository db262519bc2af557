export const status = {
  label: 'Your status',
  options: {
    available: 'Available',
    busy: 'Busy',
    meeting: 'Meeting',
    on_call: 'On a call',
  },
};
