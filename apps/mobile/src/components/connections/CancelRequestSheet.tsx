import type { Connection } from '@therapist-finder/contract';

import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/Confirmation';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { chat } from '@/stores/chat';

interface Props {
  /** As it now stands. Keep the sheet mounted when its status changes, so that it can say so. */
  request: Connection;
  onClose(): void;
}

export function CancelRequestSheet({ request, onClose }: Props) {
  const { id, status, peer } = request;
  if (status === 'active') {
    return (
      <Sheet title="Your request was accepted" onClose={onClose}>
        <Text role="alert" tone="second">
          {`${peer.display_name} has accepted, so nothing was cancelled and you can now chat. If you would rather not, you can end the connection in Settings.`}
        </Text>
        <Button label="OK" onPress={onClose} />
      </Sheet>
    );
  }
  if (status !== 'pending') return null;
  return (
    <Sheet title="Cancel your request?" onClose={onClose}>
      <Confirmation
        text={`${peer.display_name} will no longer be able to accept it. You can then connect with another therapist.`}
        confirmLabel="Cancel request"
        cancelLabel="Keep waiting"
        danger
        onConfirm={() => chat().setStatus(id, 'ended', { from: 'pending' })}
        onClose={onClose}
      />
    </Sheet>
  );
}
