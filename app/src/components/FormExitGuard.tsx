import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useGoBack } from '../navigation/useGoBack';
import { ConfirmDialog } from './Dialog';

interface FormExitGuardProps {
  isDirty: boolean;
  isSaved: boolean;
}

/** Asks before a dirty form's screen is left, and goes back once it is saved. */
export function FormExitGuard({ isDirty, isSaved }: FormExitGuardProps) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );
  // In an effect, so that `usePreventRemove` has been disabled first.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They have not been saved."
      confirm={{
        label: 'Discard changes',
        variant: 'destructive',
        onPress: () => navigation.dispatch(blockedAction),
      }}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
