import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '@ui/overlays/confirm';

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard(form: { dirty: boolean; isSaved(): boolean }) {
  const navigation = useNavigation();
  usePreventRemove(form.dirty, async ({ data }) => {
    if (form.isSaved() || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });
}
