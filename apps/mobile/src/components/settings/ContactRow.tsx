import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useAbout } from '@/hooks/useAbout';

/** Shows nothing unless the operator has given an address. */
export function ContactRow() {
  const address = useAbout().contact_email;
  const { mutate: copy, data: copied } = useMutation({
    mutationFn: (text: string) => setStringAsync(text),
  });
  if (!address) return null;
  return (
    <Row icon="mail-outline" label="Contact us" detail={address} onPress={() => copy(address)}>
      <Text variant="captionStrong" tone="sage" aria-live="polite">
        {copied ? 'Copied' : 'Copy'}
      </Text>
    </Row>
  );
}
