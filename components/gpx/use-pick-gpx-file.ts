import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/use-toast';
import { useStores } from '@/stores/stores-context';

/** Returns `pickGpxFile`, which resolves to true once the store has a new `pickedFile`. */
export function usePickGpxFile(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { customRoutes } = useStores();
  const showToast = useToast();

  return async () => {
    try {
      return await customRoutes.getState().pickFile();
    } catch {
      showToast(t('gpx.pickFailed'));
      return false;
    }
  };
}
