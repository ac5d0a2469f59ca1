import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/constants/theme';
import { useMediaSource } from '@/hooks/useMediaSource';

import { Icon } from './Icon';
import { layoutStyles } from './Layout';

interface MediaImageProps extends Pick<ViewProps, 'style'> {
  /** A `media://` URL, or the URI of a picked image. */
  url: string;
  /** Read by screen readers. Without it the image is decorative. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /** Fills the parent, whose own content shows until the image has loaded. */
  isOverlay?: boolean;
}

function ImageStatus({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, layoutStyles.centered, styles.status]}>
      {isLoading ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      ) : (
        <View accessible role="img" aria-label={t('media.unavailable')}>
          <Icon icon={ImageOff} size={24} />
        </View>
      )}
    </View>
  );
}

export function MediaImage({
  url,
  label = '',
  contentFit = 'cover',
  isOverlay = false,
  style,
}: MediaImageProps): ReactNode {
  const { value: source, status } = useMediaSource(url);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, isOverlay && StyleSheet.absoluteFill, style]}>
      {source !== undefined && source.uri !== undecodableUri ? (
        <Image
          source={source}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          // The source is already on disk, in a cache that sign-out erases.
          cachePolicy="memory"
          recyclingKey={url}
          onError={() => setUndecodableUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        !isOverlay && <ImageStatus isLoading={status === 'loading'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches go to the parent, so a browser does not start dragging the image.
  frame: { overflow: 'hidden', pointerEvents: 'box-only' },
  status: { backgroundColor: colors.avatar },
});
