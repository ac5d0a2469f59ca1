import Cpu from 'lucide-react-native/icons/cpu';
import Flower2 from 'lucide-react-native/icons/flower-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Palette from 'lucide-react-native/icons/palette';
import Plane from 'lucide-react-native/icons/plane';
import Scale from 'lucide-react-native/icons/scale';
import Shirt from 'lucide-react-native/icons/shirt';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CoverArt } from '@/components/CoverArt';
import { Icon, type IconComponent } from '@/components/Icon';
import { MediaImage } from '@/components/MediaImage';
import { colors, radii, spacing } from '@/constants/theme';
import type { Business } from '@domain/directory/business';
import type { BusinessCategory } from '@domain/directory/categories';

const CATEGORY_ICONS: Record<BusinessCategory, IconComponent> = {
  food: Utensils,
  wellness: Flower2,
  fashion: Shirt,
  design: Palette,
  professional: Scale,
  education: GraduationCap,
  technology: Cpu,
  travel: Plane,
  other: Store,
};

/** The whole logo, never cropped, or else the category's icon on a pattern drawn from the listing's id. */
export function BusinessLogo({
  business: { id, logoUrl, category },
  size,
}: {
  business: Business;
  size: number;
}): ReactNode {
  const style = [styles.frame, { width: size, height: size }];
  if (logoUrl !== null) return <MediaImage url={logoUrl} contentFit="contain" style={style} />;
  return (
    <CoverArt seed={id} style={[style, styles.pattern]}>
      <Icon icon={CATEGORY_ICONS[category]} size={22} color="accentPale" />
    </CoverArt>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control, backgroundColor: colors.surfaceRaised },
  pattern: { justifyContent: 'flex-end', padding: spacing.sm },
});
