import { useNavigation } from '@react-navigation/native';
import type { Connection } from '@therapist-finder/contract';
import { useState } from 'react';

import { Confirmation } from '@/components/ui/Confirmation';
import { IconButton } from '@/components/ui/IconButton';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useProfile } from '@/hooks/useAccount';
import { usePastConversations } from '@/hooks/useConnections';
import { hasProfile, hasThread, isClientIn } from '@/lib/chat/selectors';

import { ClosingForm, CLOSINGS } from './ClosingForm';
import { blockingQuestion } from './questions';
import { savingQuestion } from './saving-question';

type Question = ReturnType<typeof blockingQuestion | typeof savingQuestion>;

function ConnectionMenu({ connection, onClose }: { connection: Connection; onClose(): void }) {
  const navigation = useNavigation();
  const [question, setQuestion] = useState<Question>();
  const [ending, setEnding] = useState(false);
  const ownName = useProfile().display_name;
  const hasPast = usePastConversations().length > 0;
  const { id, peer, status, blocked } = connection;

  const leaveFor = (go: () => void) => () => {
    onClose();
    go();
  };

  if (ending) {
    return (
      <Sheet title={CLOSINGS.ended.title} onClose={onClose}>
        <ClosingForm connection={connection} status="ended" onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={question?.title ?? peer.display_name} onClose={onClose}>
      {question ? (
        <Confirmation {...question} onClose={onClose} />
      ) : (
        <RowGroup>
          {hasProfile(connection) && (
            <Row
              icon="person-outline"
              label="View profile"
              onPress={leaveFor(() =>
                navigation.navigate('TherapistProfile', { therapistId: peer.id }),
              )}
            />
          )}
          {hasThread(connection) && (
            <>
              <Row
                icon="search-outline"
                label="Search this conversation"
                onPress={leaveFor(() =>
                  navigation.navigate('SearchConversation', { connectionId: id }),
                )}
              />
              <Row
                icon="download-outline"
                label="Save this conversation"
                onPress={() => setQuestion(savingQuestion(connection, ownName))}
              />
            </>
          )}
          {isClientIn(connection) && status === 'active' && hasPast && (
            <Row
              icon="time-outline"
              label="Past conversations"
              onPress={leaveFor(() => navigation.navigate('PastConversations'))}
            />
          )}
          {!peer.deleted && (
            <Row
              icon="flag-outline"
              label="Report"
              onPress={leaveFor(() => navigation.navigate('Report', { connectionId: id }))}
            />
          )}
          {(blocked || !peer.deleted) && (
            <Row
              icon="ban-outline"
              label={blocked ? 'Unblock' : 'Block'}
              danger={!blocked}
              onPress={() => setQuestion(blockingQuestion(connection))}
            />
          )}
          {status === 'active' && (
            <Row
              icon="exit-outline"
              label="End connection"
              danger
              onPress={() => setEnding(true)}
            />
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}

export function ConnectionMenuButton({ connection }: { connection: Connection }) {
  const [open, setOpen] = useState(false);
  if (connection.peer.deleted && !connection.blocked && !hasThread(connection)) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        variant="quiet"
        onPress={() => setOpen(true)}
      />
      {open && <ConnectionMenu connection={connection} onClose={() => setOpen(false)} />}
    </>
  );
}
