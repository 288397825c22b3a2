import { useQuery } from '@tanstack/react-query';
import type { Block } from '@therapist-finder/contract';
import { useState } from 'react';

import { unblockingQuestion } from '@/components/connections/questions';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { EmptyState, LoadingOrError } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { formatDate } from '@/lib/dates';

export function BlockedScreen() {
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['blocks'],
    queryFn: () => api.listBlocks(),
    gcTime: 0,
  });
  const [asking, setAsking] = useState<Block>();

  async function unblock({ id }: Block) {
    await api.removeBlock({ params: { id } });
    await refetch();
  }

  return (
    <StackScreen title="Blocked people">
      {!data ? (
        <LoadingOrError error={error} onRetry={refetch} cards={1} />
      ) : data.items.length === 0 ? (
        <EmptyState
          icon="ban-outline"
          title="You haven’t blocked anyone"
          text="To block someone, open the menu on their request or conversation."
        />
      ) : (
        <>
          <ErrorNotice error={error} onRetry={refetch} />
          <Text tone="second">
            They can’t contact you, even if they delete their account and join again with the same
            email address. They aren’t told.
          </Text>
          <RowGroup>
            {data.items.map((block) => (
              <Row
                key={block.id}
                icon="ban-outline"
                label={block.display_name}
                detail={
                  block.created_at
                    ? `Blocked ${formatDate(block.created_at, 'dateAndYear')}`
                    : undefined
                }
              >
                <Button
                  label="Unblock"
                  aria-label={`Unblock ${block.display_name}`}
                  variant="plain"
                  compact
                  onPress={() => setAsking(block)}
                />
              </Row>
            ))}
          </RowGroup>
        </>
      )}
      {asking && (
        <ConfirmSheet
          {...unblockingQuestion(asking.display_name)}
          onConfirm={() => unblock(asking)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </StackScreen>
  );
}
