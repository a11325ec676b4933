import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeClosing } from '@services/device/tabs';
import { confirmDiscard } from '@ui/overlays/confirm';

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard(form: { dirty: boolean; isSaved(): boolean }) {
  const navigation = useNavigation();
  useEffect(() => (form.dirty ? askBeforeClosing() : undefined), [form.dirty]);
  usePreventRemove(form.dirty, async ({ data }) => {
    if (form.isSaved() || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });
}
