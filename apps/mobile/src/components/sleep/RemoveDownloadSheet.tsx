import { ConfirmSheet } from '@/components/ui/Confirmation';
import { downloads } from '@/stores/downloads';

interface Props {
  title: string;
  ids: string[];
  onClose(): void;
}

export function RemoveDownloadSheet({ title, ids, onClose }: Props) {
  return (
    <ConfirmSheet
      title="Remove this download?"
      text={`“${title}” will need a connection to play again.`}
      confirmLabel="Remove"
      danger
      onConfirm={() => downloads.remove(ids)}
      onClose={onClose}
    />
  );
}
