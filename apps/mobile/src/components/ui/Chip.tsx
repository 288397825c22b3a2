import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  selected: boolean;
  /** Little padding of its own, for chips that grow to share a row. */
  tight?: boolean;
  /** A `button` opens a list of choices, and shows a chevron. */
  role?: 'checkbox' | 'radio' | 'button';
}

/** A pill, 36 high inside a 44 target, so wrapped rows need no vertical gap. */
export function Chip({ label, selected, tight, role = 'checkbox', className, ...props }: Props) {
  const tone = selected ? 'sage' : 'second';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className={clsx('max-w-full rounded-xl py-1 web:-outline-offset-2', className)}
      {...props}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-xl border py-1',
          tight ? 'px-1' : 'px-3.5',
          selected ? 'border-action bg-sage-wash' : 'border-outline',
        )}
      >
        <Text variant={selected ? 'captionStrong' : 'caption'} tone={tone} className="shrink">
          {label}
        </Text>
        {role === 'button' && (
          <Icon
            name={props['aria-expanded'] ? 'chevron-up' : 'chevron-down'}
            size={14}
            color={tone}
          />
        )}
      </View>
    </Touchable>
  );
}
