import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Row, RowGroup } from '@/components/ui/Rows';

const ROWS = {
  PastConversations: { icon: 'time-outline', label: 'Past conversations' },
  ClosedRequests: { icon: 'archive-outline', label: 'Closed requests' },
} as const;

interface Props {
  to: keyof typeof ROWS;
}

/** A row that leads to what is over. */
export function PastLink({ to }: Props) {
  const navigation = useNavigation();
  return <Row {...ROWS[to]} onPress={() => navigation.navigate(to)} />;
}

/** The same, at the end of a list. */
export function PastLinkFooter({ to }: Props) {
  return (
    <View className="pt-6">
      <RowGroup>
        <PastLink to={to} />
      </RowGroup>
    </View>
  );
}
