export const membership = {
  waiting: {
    title: 'Waiting for approval',
    message: 'Thank you for applying, {{name}}. We’ll take you straight in as soon as you’re approved.',
    received: 'Application received',
    review: 'An admin will read it',
    reviewDetail: 'We’ll send the decision to {{email}}.',
  },
  suspended: {
    title: 'Your membership is suspended',
    message:
      'Events, tickets and conversations are closed to you for now. If you think this is a mistake, tell us.',
  },
  declined: {
    title: 'We couldn’t approve your application',
    message: 'Thank you for your interest in Mimoza. If you think this is a mistake, tell us.',
  },
  reason: 'Reason: {{reason}}',
  refusals: {
    last_admin: 'The club needs at least one admin. Make another member an admin first.',
    admin_must_be_active: 'Only an active member can become an admin.',
  },
};
