import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAP_STATUS_STYLES } from '@/components/offline/map-status-style';
import { PendingAreaPanel } from '@/components/offline/pending-area-panel';
import { ReadyAreaPanel } from '@/components/offline/ready-area-panel';
import type { MapDownload } from '@/components/offline/use-map-download';
import { RouteCover } from '@/components/route/route-cover';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/format/join-details';
import { BYTES_PER_MB } from '@/lib/format/units';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';
import { useOfflineMap } from '@/stores/use-offline-map';
import { useRoute } from '@/stores/use-routes';

/** One route's map, with its size, status and actions. */
export function OfflineMapCard({ download }: { download: MapDownload }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const route = useRoute(download.routeId);
  const { status, readyArea, pendingArea } = useOfflineMap(download.routeId);
  const rateLimitedUntil = useStore(useStores().offlineAreas, (state) => state.rateLimitedUntil);
  const badgeStatus = status === 'downloading' && rateLimitedUntil ? 'queued' : status;
  const sizeMb = (readyArea ?? pendingArea)?.sizeMb ?? 0;
  const date = readyArea?.downloadedAt ? format.formatDate(readyArea.downloadedAt) : null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RouteCover route={route} fallbackSeed={download.routeId} style={styles.cover} />
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong">
            {route?.name ?? t('offline.unknownRoute')}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {joinDetails([format.formatFileSize(sizeMb * BYTES_PER_MB), date])}
          </AppText>
          <Pill label={t(`offline.badge.${badgeStatus}`)} {...MAP_STATUS_STYLES[badgeStatus]} />
        </View>
      </View>
      {pendingArea && (
        <PendingAreaPanel
          area={pendingArea}
          isRefresh={readyArea !== undefined}
          onResume={download.resumeDownload}
        />
      )}
      {readyArea && !pendingArea && (
        <ReadyAreaPanel
          area={readyArea}
          status={status}
          onRefresh={route && download.requestEstimate}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: 68, height: 68, borderRadius: 16 },
  titles: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
