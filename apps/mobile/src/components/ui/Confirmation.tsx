import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** If it rejects, the question stays, with the reason and a retry button. */
  onConfirm(): unknown;
  /** Called on cancelling, and after `onConfirm` has succeeded. */
  onClose(): void;
}

/** A question and its two answers, as the content of a sheet. */
export function Confirmation({
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onClose,
}: Props) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <>
      <Text tone="second">{text}</Text>
      <ErrorNotice error={error} onRetry={mutate} />
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={isPending}
          onPress={mutate}
        />
        <Button label={cancelLabel} variant="plain" onPress={onClose} />
      </View>
    </>
  );
}

export function ConfirmSheet({ title, ...question }: Props & { title: string }) {
  return (
    <Sheet title={title} onClose={question.onClose}>
      <Confirmation {...question} />
    </Sheet>
  );
}
