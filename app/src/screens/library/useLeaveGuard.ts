import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { askToConfirm, type Question } from '@store/overlays';

/** Asks `question`, if any, before the screen closes. The function returned closes it unasked. */
export function useLeaveGuard(question: Question | null, onDiscard: () => void): () => void {
  const navigation = useNavigation();
  const [finished, setFinished] = useState(false);

  usePreventRemove(!!question && !finished, async ({ data }) => {
    if (question && !(await askToConfirm(question))) return;
    onDiscard();
    navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return () => setFinished(true);
}
