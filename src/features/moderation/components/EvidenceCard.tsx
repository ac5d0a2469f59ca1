import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MediaImage } from '@/components/MediaImage';
import { Touchable } from '@/components/Touchable';
import { colors, radii } from '@/constants/theme';
import { ImageViewer } from '@/features/media';
import type { Evidence } from '@domain/moderation/report';

/** Links stay plain text, because reported content may be a scam. */
export function EvidenceCard({ evidence: { title, body, imageUrl } }: { evidence: Evidence }): ReactNode {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <Card style={styles.card}>
      {imageUrl !== null && (
        <Touchable aria-label={t('moderation.review.openImage')} onPress={() => setIsViewerOpen(true)}>
          <MediaImage url={imageUrl} contentFit="contain" style={styles.image} />
        </Touchable>
      )}
      {title !== null && (
        <AppText variant="bodyStrong" selectable>
          {title}
        </AppText>
      )}
      {body !== '' && <AppText selectable>{body}</AppText>}
      {imageUrl !== null && isViewerOpen && (
        <ImageViewer url={imageUrl} onClose={() => setIsViewerOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surfaceRaised },
  image: { aspectRatio: 4 / 3, borderRadius: radii.control, backgroundColor: colors.background },
});
