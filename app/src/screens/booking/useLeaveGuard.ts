import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { leavingForm } from '@i18n/booking';
import { askToConfirm } from '@store/overlays';

/** Asks before the screen closes over text that she has not sent. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await askToConfirm(leavingForm)) navigation.dispatch(data.action);
  });
}
