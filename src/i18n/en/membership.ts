export const membership = {
  waiting: {
    title: 'Waiting for approval',
    message: 'We’ll email you as soon as the club has read your application.',
  },
  suspended: {
    title: 'Your membership is suspended',
    message: 'If you think this is a mistake, write to {{email}}.',
  },
  refusals: {
    last_admin: 'The club needs at least one admin. Make another member an admin first.',
    admin_must_be_active: 'Only an active member can become an admin.',
  },
};
