import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { IconTile, type IconComponent } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import type { NotificationCategory } from '@domain/notifications/settings';

const CATEGORY_ICONS: Record<NotificationCategory, IconComponent> = {
  chat: MessageCircle,
  events: CalendarDays,
  raffles: Gift,
  account: CircleUser,
};

export function CategoryTile({ category, tone }: { category: NotificationCategory; tone?: Tone }): ReactNode {
  return <IconTile icon={CATEGORY_ICONS[category]} tone={tone} />;
}
