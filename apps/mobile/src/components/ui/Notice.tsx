import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { View, type ViewProps } from 'react-native';

import { useOnline } from '@/hooks/useConditions';
import { describeError, isWorthRetrying } from '@/lib/api/describe-error';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { isSpokenRole, Spoken } from './Spoken';
import { Text } from './Text';

const LOOKS = {
  info: {
    surface: 'border border-divider bg-card',
    tone: 'second',
    icon: 'information-circle-outline',
  },
  sage: { surface: 'bg-sage-wash', tone: 'sage', icon: 'checkmark-circle' },
  caution: { surface: 'bg-caution-wash', tone: 'caution', icon: 'heart' },
  waiting: { surface: 'bg-caution-wash', tone: 'caution', icon: 'time-outline' },
  error: { surface: 'bg-error-wash', tone: 'error', icon: 'alert-circle' },
} as const;

interface Props extends ViewProps {
  text: string;
  title?: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  action?: Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'variant' | 'busy'>;
}

export function Notice({
  text,
  title,
  variant = 'info',
  icon,
  action,
  className,
  ...props
}: Props) {
  const look = LOOKS[variant];
  return (
    <View
      className={clsx('flex-row gap-3 rounded-md px-4 py-3', look.surface, className)}
      {...props}
    >
      <Icon name={icon ?? look.icon} color={variant === 'info' ? 'action' : look.tone} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="captionStrong" tone={look.tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" tone={look.tone}>
          {text}
        </Text>
        {action && (
          <Button variant="secondary" compact className="mt-1 max-w-full self-start" {...action} />
        )}
      </View>
      {isSpokenRole(props.role) && <Spoken text={title ? `${title}. ${text}` : text} />}
    </View>
  );
}

export function RetryNotice({ text, onRetry }: { text: string; onRetry?(): void }) {
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return <Notice role="alert" variant="error" text={text} action={action} />;
}

/** A failure beside what failed. Shows nothing while there is no error. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry(): void }) {
  if (!error) return null;
  const retry = isWorthRetrying(error) ? onRetry : undefined;
  return <RetryNotice text={describeError(error)} onRetry={retry} />;
}

/** For when the server is out of reach. */
export function UnreachableNotice(props: Props) {
  return <Notice role="status" icon="cloud-offline-outline" {...props} />;
}

/** Says what still works. Shows nothing while online. */
export function OfflineNotice({ text, className }: { text: string; className?: string }) {
  if (useOnline()) return null;
  return <UnreachableNotice text={text} className={className} />;
}
