import { useNavigation } from '@react-navigation/native';

import { AppLockRow } from '@/components/lock/AppLockRow';
import { Row, RowGroup } from '@/components/ui/Rows';

export function SecuritySection() {
  const navigation = useNavigation();
  return (
    <RowGroup title="Security">
      <AppLockRow />
      <Row
        icon="phone-portrait-outline"
        label="Signed-in devices"
        onPress={() => navigation.navigate('Devices')}
      />
    </RowGroup>
  );
}
