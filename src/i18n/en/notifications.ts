export const notifications = {
  title: 'Notifications',
  channelName: 'Messages and updates',
  dismiss: 'Dismiss',
  inbox: {
    openUnread: 'Notifications, {{countText}} new',
    unread: 'New',
    markAllRead: 'Mark all as read',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'Event reminders, waitlist offers and raffle results will appear here.',
  },
  permission: {
    requestable: {
      title: 'Know when someone writes',
      message: 'Get a notification for new messages and for changes to your events.',
    },
    denied: {
      title: 'Notifications are off',
      message: 'Allow them for Mimoza in this device’s settings to get them here.',
    },
    accept: 'Notify me',
    decline: 'Not now',
  },
  settings: {
    title: 'Notification settings',
    summary: 'Chat, events and raffles',
    chat: 'Chat',
    events: 'Events',
    raffles: 'Raffles',
    chatPush: { title: 'Message notifications', detail: 'Except in muted chats' },
    showsMessageText: { title: 'Show message text', detail: 'People nearby can read it' },
    eventsPush: { title: 'Push notifications', detail: 'Reminders and updates' },
    eventsMail: { title: 'Email', detail: 'Reminders and updates' },
    rafflesPush: { title: 'Push notifications', detail: 'Draw results' },
    rafflesMail: { title: 'Email', detail: 'Draw results' },
    pushUnavailable: 'Push notifications aren’t available yet. You’ll find every update behind the bell.',
    accountHint: 'We always tell you about changes to your membership and account.',
  },
};
