import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { ConfirmSheet } from './ui/ConfirmSheet';

/** Asks before a screen is left with typing that is not saved. Give it a form's `unsaved`. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  // A form that leaves as soon as it is saved asks to go before it has been drawn as saved.
  useEffect(() => {
    if (leaving && !unsaved) navigation.dispatch(leaving);
  }, [leaving, unsaved, navigation]);

  return (
    <ConfirmSheet
      visible={leaving !== null && unsaved}
      onClose={() => setLeaving(null)}
      title="Leave without saving?"
      message="What you typed will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={() => leaving && navigation.dispatch(leaving)}
    />
  );
}
