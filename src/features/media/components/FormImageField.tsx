import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/form/FieldFrame';
import type { FormBinding } from '@/components/form/FormFields';
import { IconButton } from '@/components/IconButton';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { MediaImage } from '@/components/MediaImage';
import { colors, radii } from '@/constants/theme';

import { useImageUpload, type FieldPurpose } from '../core/useImageUpload';

interface ImageFieldProps {
  label: string;
  hint?: string;
  purpose: FieldPurpose;
}

/** Uploads an image as soon as it is picked. The form's schema must check the field with `mediaUrlSchema`. */
export function FormImageField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  purpose,
}: FormBinding<Values, Output, string | null | undefined> & ImageFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const value: string | null = field.value ?? null;
  const { status, previewUrl, ...upload } = useImageUpload(purpose, value, field.onChange);
  const isUploading = status === 'uploading';
  const hasFailed = status === 'failed';
  const chooseLabel = t(value === null ? `media.add.${purpose}` : 'media.change');
  const Container = purpose === 'cover' ? Column : Row;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={upload.errorMessage ?? (fieldState.invalid ? t('media.uploadIncomplete') : undefined)}
    >
      <Container gap="md">
        {previewUrl !== null && (
          <View style={[styles.preview, styles[purpose]]}>
            <MediaImage url={previewUrl} label={label} style={layoutStyles.fill} />
            {isUploading && (
              <View style={[StyleSheet.absoluteFill, layoutStyles.centered, styles.progress]}>
                <ActivityIndicator aria-label={t('media.uploading')} color={colors.accent} />
              </View>
            )}
          </View>
        )}
        <Row isFilling={purpose !== 'cover'}>
          <Button
            label={hasFailed ? t('common.retry') : isUploading ? t('media.uploading') : chooseLabel}
            icon={hasFailed ? RotateCw : ImagePlus}
            variant="secondary"
            isCompact
            isDisabled={upload.isDisabled}
            onPress={upload.startUpload}
            style={layoutStyles.fill}
          />
          {value !== null && (
            <IconButton
              icon={Trash}
              label={t(`media.remove.${purpose}`)}
              hasBackground
              isDisabled={isUploading}
              onPress={upload.removeImage}
            />
          )}
        </Row>
      </Container>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border },
  photo: { width: 72, height: 72, borderRadius: radii.pill, borderColor: colors.accent },
  logo: { width: 72, height: 72, borderRadius: radii.card },
  cover: { aspectRatio: 2, borderRadius: radii.card },
  progress: { backgroundColor: colors.scrim },
});
