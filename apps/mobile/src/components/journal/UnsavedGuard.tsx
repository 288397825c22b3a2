import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/Confirmation';

/** While it is mounted, leaving the screen takes a confirmation. */
export function UnsavedGuard() {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmSheet
      title="Leave without saving?"
      text="This device couldn’t save your latest changes. Its storage may be full."
      confirmLabel="Leave anyway"
      cancelLabel="Stay"
      danger
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
