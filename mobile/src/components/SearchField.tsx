import type { ReactNode } from 'react';
import { t } from '../i18n';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Partial<TextFieldProps> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label = t('common.search'), ...props }: SearchFieldProps): ReactNode {
  return (
    <TextField
      role="searchbox"
      label={label}
      labelHidden
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="x"
            iconSize={18}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
