import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  plain: { surface: '', color: 'main' },
  quiet: { surface: '', color: 'quiet' },
  tinted: { surface: 'bg-sage-wash', color: 'sage' },
  filled: { surface: 'bg-action', color: 'on-action' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof LOOKS;
}

export function IconButton({ icon, label, variant = 'plain', className, ...props }: Props) {
  const { surface, color } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', surface, className)}
      {...props}
    >
      <Icon name={icon} size={variant === 'plain' ? 26 : 22} color={color} />
    </Touchable>
  );
}
