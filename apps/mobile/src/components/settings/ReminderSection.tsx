import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useStore } from 'zustand';

import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { chooseReminder, reminderAllowed, unsentReminder } from '@/stores/reminder';

import { TimeRow } from './TimeRow';

const USUAL_TIME = '20:00';

export function ReminderSection() {
  const account = useAccount();
  const { reminder_time } = useProfile();
  const { time } = useStore(unsentReminder) ?? { time: reminder_time };
  const isAllowed = useStore(reminderAllowed);
  const { mutate, variables, error } = useMutation({
    mutationFn: (chosen: string | null) => chooseReminder(account, chosen),
  });
  const isOn = time !== null && isAllowed === true;
  const isBlocked = isAllowed === false && Boolean(time ?? variables);

  return (
    <>
      <RowGroup title="Reminder">
        <SwitchRow
          icon="alarm-outline"
          label="Daily mood reminder"
          value={isOn}
          onChange={(on) => mutate(on ? (time ?? USUAL_TIME) : null)}
        />
        {isOn && <TimeRow time={time} onChange={mutate} />}
      </RowGroup>
      {isBlocked && (
        <Notice
          role="alert"
          icon="notifications-off-outline"
          text="Notifications are off for this app, so it can’t remind you. Open your phone’s settings, choose Notifications and allow them."
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <ErrorNotice error={error} onRetry={() => mutate(variables ?? null)} />
    </>
  );
}
