import { Row, RowGroup } from '@/components/ui/Rows';

export function ReminderSection() {
  return (
    <RowGroup title="Reminder">
      <Row
        icon="alarm-outline"
        label="Daily mood reminder"
        detail="Reminders need the phone app. A browser can’t send one while this page is closed."
      />
    </RowGroup>
  );
}
