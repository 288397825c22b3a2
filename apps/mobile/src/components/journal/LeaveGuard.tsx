import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

interface Props {
  children(answers: { leave(): void; stay(): void }): ReactNode;
}

/** While it is mounted, leaving the screen shows a question first. */
export function LeaveGuard({ children }: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return children({ leave: () => navigation.dispatch(leaving), stay: () => setLeaving(undefined) });
}
