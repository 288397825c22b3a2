import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { surface: 'bg-action', tone: 'on-action' },
  secondary: { surface: 'border border-decoration', tone: 'sage' },
  plain: { surface: '', tone: 'sage' },
  danger: { surface: 'bg-error-wash', tone: 'error' },
  disabled: { surface: 'bg-raised', tone: 'quiet' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses, without losing keyboard focus. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  className,
  onPress,
  ...props
}: Props) {
  const palette = usePalette();
  const { surface, tone } = LOOKS[props.disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-busy={busy}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-lg py-2',
        compact ? 'min-h-11 px-4' : 'min-h-[52px] px-6',
        !(props.disabled && variant === 'plain') && surface,
        className,
      )}
      onPress={() => !busy && onPress()}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} color={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
