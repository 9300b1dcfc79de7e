import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useIsOffline } from '@/stores/use-is-offline';

interface OfflineBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return <Banner icon="cloud-off-outline" message={message ?? t('ui.offline')} style={style} />;
}
