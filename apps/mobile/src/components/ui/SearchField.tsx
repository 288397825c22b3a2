import { TextInput, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SINGLE_LINE } from './TextField';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props) {
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().quiet}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className={`${SINGLE_LINE} rounded-md border border-outline bg-card px-11 py-2 text-main focus:border-action web:outline-action`}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" color="quiet" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="quiet"
          className="absolute right-0.5"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
