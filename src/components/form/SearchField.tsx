import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SEARCH_LENGTH } from '@domain/search';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox } from './InputBox';

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textMuted" />}
      accessory={
        value !== '' && <IconButton icon={X} label={t('common.clear')} onPress={() => onChange('')} />
      }
    />
  );
}
