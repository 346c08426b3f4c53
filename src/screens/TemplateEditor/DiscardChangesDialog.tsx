import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../../components/ui/ConfirmDialog';

interface Props {
  hasUnsavedChanges: boolean;
}

/** Intercepts every way of leaving the screen: the header, the Android button and the iOS swipe. */
export function DiscardChangesDialog({ hasUnsavedChanges }: Props): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function resumeNavigation(): void {
    if (isConfirmed && blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title="Discard your changes?"
      message="This template has changes that you have not saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isVisible={blockedAction !== null && !isConfirmed}
      onConfirm={() => setIsConfirmed(true)}
      onRequestClose={() => setBlockedAction(null)}
      onClosed={resumeNavigation}
    />
  );
}
