import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { IconComponent } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import type { BusinessStatus } from '@domain/directory/business';

export const STATUS_APPEARANCES: Record<BusinessStatus, { icon: IconComponent; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'warning' },
  listed: { icon: CircleCheck, tone: 'success' },
  hidden: { icon: EyeOff, tone: 'error' },
};
