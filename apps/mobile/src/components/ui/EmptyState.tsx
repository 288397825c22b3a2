import { View } from 'react-native';

import { Unreachable } from '@/lib/api/api';
import { describeError } from '@/lib/api/describe-error';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { LoadingCards } from './LoadingCards';
import { Spoken } from './Spoken';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, text, action }: Props) {
  return (
    <View className="items-center gap-2 py-12">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-xl bg-sage-wash">
        <Icon name={icon} size={30} color="sage" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      {text ? (
        <Text tone="second" className="text-center">
          {text}
        </Text>
      ) : null}
      {action && <Button {...action} compact className="mt-3 max-w-full" />}
    </View>
  );
}

interface Failure {
  error: unknown;
  onRetry(): void;
}

/** In place of content that could not be loaded. */
export function ErrorState({ error, onRetry }: Failure) {
  const offline = error instanceof Unreachable;
  const title = offline ? 'No connection' : 'That didn’t load';
  const text = describeError(error);
  return (
    <View role="alert">
      <Spoken text={`${title}. ${text}`} />
      <EmptyState
        icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={title}
        text={text}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

/** In place of content that hasn't arrived: why it failed, or else the outline of its cards. */
export function LoadingOrError({ cards, ...failure }: Failure & { cards?: number }) {
  return failure.error ? <ErrorState {...failure} /> : <LoadingCards count={cards} />;
}
