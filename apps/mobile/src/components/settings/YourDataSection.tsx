import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { PRIVACY_TITLE } from '@therapist-finder/contract';

import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { useAccount } from '@/hooks/useAccount';
import { exportMyData } from '@/stores/data-export';

export function YourDataSection() {
  const navigation = useNavigation();
  const account = useAccount();
  const { mutate, data, isPending, error } = useMutation({
    mutationFn: () => exportMyData(account),
  });
  return (
    <>
      <RowGroup title="Your data">
        <Row
          icon="shield-checkmark-outline"
          label={PRIVACY_TITLE}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="download-outline"
          label="Export my data"
          detail={isPending ? 'Preparing your file…' : 'As a file, not encrypted'}
          onPress={() => isPending || mutate()}
        />
      </RowGroup>
      <ErrorNotice error={error} onRetry={mutate} />
      {data?.isMissingSome && (
        <Notice
          role="alert"
          text="Some moods or journal entries haven’t synced yet, so the file doesn’t have them. Check those tabs, then export again."
        />
      )}
    </>
  );
}
