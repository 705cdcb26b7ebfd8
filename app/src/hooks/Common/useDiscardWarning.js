import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../../helpers/Device/confirm.helper';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you have entered is not saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

export const confirmDiscard = () => confirm(QUESTION);

/** Asks before leaving a screen with unsaved input. Call the function it returns just before leaving after a save. */
export default function useDiscardWarning(hasUnsaved) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
