import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup } from '@/components/ui/Rows';
import { useAccount } from '@/hooks/useAccount';
import { useKeptFiles } from '@/hooks/useDownloads';
import { sizeLabel } from '@/lib/catalog/labels';

export function StorageSection() {
  const navigation = useNavigation();
  const bytes = Object.values(useKeptFiles()).reduce((sum, file) => sum + file.bytes, 0);
  if (useAccount().role !== 'client' && bytes === 0) return null;
  return (
    <RowGroup title="Storage">
      <Row
        icon="arrow-down-circle-outline"
        label="Downloads"
        detail={bytes ? `${sizeLabel(bytes)} of audio on this device` : 'No audio on this device'}
        onPress={() => navigation.navigate('Downloads')}
      />
    </RowGroup>
  );
}
