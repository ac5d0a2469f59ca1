export type NotificationsRoutes = { Inbox: undefined; NotificationSettings: undefined };
