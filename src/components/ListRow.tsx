import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, IconTile, type IconComponent } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'isDisabled' | 'role' | 'aria-checked' | 'aria-label' | 'accessibilityHint' | 'testID'
> {
  title: string;
  /** Follows the title, such as a VIP badge. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Must not be interactive when the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A row of a `RowGroup`. */
export function ListRow({
  title,
  titleAccessory,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasChevron = true,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={layoutStyles.fill}>
        <Row isWrapping style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            color={tone === 'error' ? 'error' : 'textPrimary'}
            style={layoutStyles.shrink}
          >
            {title}
          </AppText>
          {titleAccessory}
        </Row>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (touchableProps.onPress === undefined)
    return (
      <View testID={touchableProps.testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleLine: { rowGap: 2 },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
