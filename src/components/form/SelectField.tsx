import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import type { ChoiceProps } from '../choice';
import { Icon } from '../Icon';
import { layoutStyles } from '../Layout';
import { OptionSheet } from '../OptionSheet';
import { Touchable } from '../Touchable';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: FieldFrameProps & ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? t('common.choose');
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${text}`}
        style={[fieldStyles.box, frameProps.errorMessage !== undefined && fieldStyles.invalid]}
        onPress={() => setIsOpen(true)}
      >
        <AppText color={selectedOption ? 'textPrimary' : 'textMuted'} style={layoutStyles.fill}>
          {text}
        </AppText>
        <Icon icon={ChevronDown} color="textMuted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
