import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { spacing, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useStores } from '@/stores/stores-context';

/** Reports failed writes and unreadable values over any screen, below its back button. */
export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { storage } = useStores();
  const { failedWriteCount, unreadableCount } = useStore(storage.status);
  const top = useSafeAreaInsets().top + TOUCH_TARGET_SIZE + spacing.lg;
  if (failedWriteCount === 0 && unreadableCount === 0) return null;

  const problem = failedWriteCount > 0 ? 'writeFailed' : 'unreadable';
  const retryAction = { label: t('common.retry'), onPress: storage.retryFailedWrites };
  return (
    <Banner
      role="alert"
      variant="solid"
      tone="danger"
      icon="content-save-alert-outline"
      title={t(`recovery.${problem}Title`)}
      message={t(`recovery.${problem}Message`)}
      action={problem === 'writeFailed' ? retryAction : undefined}
      onDismiss={() => storage.status.setState({ failedWriteCount: 0, unreadableCount: 0 })}
      style={[styles.banner, { top }]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
