import { useQuery } from '@tanstack/react-query';
import type { SignedInDevice } from '@therapist-finder/contract';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useMinute } from '@/hooks/useMinute';
import { formatDate, formatDay } from '@/lib/dates';

function DeviceRow({ device, onSignOut }: { device: SignedInDevice; onSignOut(): void }) {
  const { label, current, created_at, last_used_at } = device;
  const now = useMinute();
  const since = `Signed in: ${formatDate(created_at, 'dateAndYear')}`;
  const icon = / on /.test(label) ? 'globe-outline' : 'phone-portrait-outline';
  if (current) return <Row icon={icon} label={label} detail={since} />;
  return (
    <Row icon={icon} label={label} detail={`Last used: ${formatDay(last_used_at, now)}\n${since}`}>
      <Button
        label="Sign out"
        aria-label={`Sign out ${label}`}
        variant="plain"
        compact
        onPress={onSignOut}
      />
    </Row>
  );
}

export function DevicesScreen() {
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['sessions'],
    queryFn: () => api.listSessions(),
  });
  const devices = data?.items;
  const [leaving, setLeaving] = useState<SignedInDevice | 'all'>();
  const others = devices?.filter(({ current }) => !current) ?? [];
  const rowsOf = (shown: SignedInDevice[]) =>
    shown.map((device) => (
      <DeviceRow key={device.id} device={device} onSignOut={() => setLeaving(device)} />
    ));

  async function signOut(which: SignedInDevice | 'all') {
    if (which === 'all') await api.revokeOtherSessions();
    else await api.revokeSession({ params: { id: which.id } });
    await refetch();
  }

  return (
    <StackScreen title="Signed-in devices">
      <ErrorNotice error={error} onRetry={refetch} />
      {!devices && !error && <LoadingCards />}
      {devices && (
        <RowGroup title="This device">{rowsOf(devices.filter(({ current }) => current))}</RowGroup>
      )}
      {devices && others.length === 0 && <Text tone="second">No other device is signed in.</Text>}
      {others.length > 0 && (
        <>
          <RowGroup title="Other devices">{rowsOf(others)}</RowGroup>
          <Button label="Sign out all others" variant="danger" onPress={() => setLeaving('all')} />
        </>
      )}
      {leaving && (
        <ConfirmSheet
          title={leaving === 'all' ? 'Sign out all other devices?' : `Sign out ${leaving.label}?`}
          text={`${leaving === 'all' ? 'Each' : 'It'} loses access now, and erases its copy of your data when it next connects, along with any writing that it hasn’t sent. Your account keeps everything else.`}
          confirmLabel="Sign out and erase"
          danger
          onConfirm={() => signOut(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </StackScreen>
  );
}
