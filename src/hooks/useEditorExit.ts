import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export type EditorExit = {
  isConfirmingDiscard: boolean;
  cancelDiscard: () => void;
  /** Leaves without a confirmation. */
  closeEditor: () => void;
};

/** Intercepts back navigation, hardware back included, to call `onBack` or to confirm a discard. */
export function useEditorExit(hasChanges: boolean, onBack?: () => void): EditorExit {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'editing' | 'confirmingDiscard' | 'closing'>('editing');

  usePreventRemove(phase !== 'closing' && (hasChanges || onBack !== undefined), () => {
    Keyboard.dismiss();
    if (onBack) onBack();
    else setPhase('confirmingDiscard');
  });

  // Navigation waits for the render that turns usePreventRemove off.
  useEffect(() => {
    if (phase === 'closing') navigation.goBack();
  }, [navigation, phase]);

  return {
    isConfirmingDiscard: phase === 'confirmingDiscard',
    cancelDiscard: () => setPhase('editing'),
    closeEditor: () => setPhase('closing'),
  };
}
