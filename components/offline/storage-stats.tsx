import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/stores/use-formatter';

interface StorageStatsProps {
  label: string;
  bytes: number;
  /** Null if the system does not report it. */
  freeBytes: number | null;
}

/** A size beside the device's free space. */
export function StorageStats({ label, bytes, freeBytes }: StorageStatsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SizeStat label={label} bytes={bytes} />
      {freeBytes !== null && <SizeStat label={t('offline.freeSpace')} bytes={freeBytes} />}
    </View>
  );
}

function SizeStat({ label, bytes }: { label: string; bytes: number }): ReactElement {
  const format = useFormatter();
  return (
    <View accessible style={styles.stat}>
      <AppText variant="stat">{format.formatFileSize(bytes)}</AppText>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stat: { flex: 1 },
});
