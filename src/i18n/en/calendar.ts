export const calendar = {
  add: 'Add to calendar',
  added: 'Added',
  addedMessage: 'Added, with a reminder 2 hours before',
  noCalendar: 'This device has no calendar to add to. Set one up in your calendar app first.',
  duplicate: {
    title: 'Add it again?',
    message: 'You already added this event on this device, so it may appear twice.',
    confirm: 'Add again',
  },
  permission: {
    title: 'Calendar access is off',
    message: 'Open Settings, allow Mimoza to use your calendar, then come back and try again.',
    confirm: 'Open Settings',
  },
};
