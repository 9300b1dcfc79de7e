import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/components/ui/use-go-back';
import { useServices } from '@/stores/stores-context';

/**
 * Asks before the close button, a back swipe or Android's back button discards changes. Returns a
 * function that leaves without asking, for after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: t('stageEditor.discardTitle'),
      message: t('stageEditor.discardMessage'),
      confirmLabel: t('stageEditor.discard'),
      cancelLabel: t('stageEditor.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // The guard is lifted only once `isLeaving` has rendered.
  const leaveScreen = useEffectEvent(() => goBack());
  useEffect(() => {
    if (isLeaving) leaveScreen();
  }, [isLeaving]);

  return () => setIsLeaving(true);
}
