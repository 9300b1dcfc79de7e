import { sort } from 'd3-array';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useImportGpx } from '@/components/gpx/use-import-gpx';
import { CoverArt } from '@/components/ui/cover-art';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { joinDetails } from '@/lib/format/join-details';
import { useFormatter } from '@/stores/use-formatter';
import { useRecords } from '@/stores/use-records';

const THUMBNAIL_SIZE = 48;

/** The hiker's imported treks, and the row that imports another. */
export function CustomRoutesSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormatter();
  const importGpx = useImportGpx();
  const importedRoutes = useRecords('customRoute').filter((route) => route.baseRouteId === null);

  return (
    <ListGroup title={t('gpx.custom.sectionTitle')}>
      {sort(importedRoutes, (route) => -Date.parse(route.createdAt)).map((route) => (
        <ListRow
          key={route.id}
          title={route.name}
          subtitle={joinDetails([
            t('common.dayCount', { count: route.stageEndKms.length }),
            format.formatDistance(route.distanceKm),
          ])}
          leading={<CoverArt profileM={route.profileM} seed={route.id} style={styles.cover} />}
          hasChevron
          onPress={() => router.push(`/route/${route.id}`)}
        />
      ))}
      <ListRow
        title={t('gpx.importFile')}
        subtitle={t('gpx.importHint')}
        leading={<IconTile icon="file-plus-outline" tone="primary" size={THUMBNAIL_SIZE} />}
        onPress={importGpx}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  cover: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 14 },
});
