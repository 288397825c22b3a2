import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useAbout } from '@/hooks/useAbout';
import { useCopy } from '@/hooks/useCopy';

/** Shows nothing unless the operator has given an address. */
export function ContactRow() {
  const address = useAbout().contact_email;
  const { isCopied, copy } = useCopy(address ?? '');
  if (!address) return null;
  return (
    <Row icon="mail-outline" label="Contact us" detail={address} onPress={copy}>
      <Text variant="captionStrong" tone="sage" aria-live="polite">
        {isCopied ? 'Copied' : 'Copy'}
      </Text>
    </Row>
  );
}
