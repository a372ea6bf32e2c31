import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useGoBack } from '../navigation/useGoBack';
import { DiscardChangesDialog } from './DiscardChangesDialog';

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
    <DiscardChangesDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
