export const admin = {
  title: 'Admin',
  summary: 'Events, members and moderation',
  queues: 'Waiting for you',
  management: 'Manage',
};
