import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlanLabels } from '@/components/planner/use-plan-labels';
import { ActionSheet } from '@/components/ui/action-sheet';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { PagedListGroup } from '@/components/ui/paged-list-group';
import { POI_STYLES } from '@/components/ui/poi-style';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { Poi, PoiType } from '@/lib/api/generated/types.gen';
import { zPoiType } from '@/lib/api/generated/zod.gen';
import { joinDetails } from '@/lib/format/join-details';

const INITIAL_ROW_COUNT = 20;

interface PoiTypeListProps {
  title?: string;
  pois: Poi[];
  onChangeType: (poi: Poi, type: PoiType) => void;
}

export function PoiTypeList({ title, pois, onChangeType }: PoiTypeListProps): ReactElement {
  const { t } = useTranslation();
  const labels = usePlanLabels();
  const [editedPoi, setEditedPoi] = useState<Poi | null>(null);

  return (
    <View style={styles.section}>
      <View>
        {title ? <SectionHeader title={title} /> : null}
        <AppText variant="secondary" color="textMuted" style={styles.hint}>
          {t('gpx.pois.hint')}
        </AppText>
      </View>
      <PagedListGroup
        items={pois}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(poi) => (
          <ListRow
            key={poi.id}
            title={poi.name}
            subtitle={joinDetails([
              t(`common.poiType.${poi.type}`),
              labels.formatWaymark(poi.routeKm),
            ])}
            hasChevron
            onPress={() => setEditedPoi(poi)}
            {...POI_STYLES[poi.type]}
          />
        )}
      />
      <ActionSheet
        isOpen={editedPoi !== null}
        onClose={() => setEditedPoi(null)}
        title={editedPoi?.name ?? ''}
        subtitle={t('gpx.pois.typeQuestion')}
        actions={zPoiType.options.map((type) => ({
          ...POI_STYLES[type],
          label: t(`common.poiType.${type}`),
          isChecked: type === editedPoi?.type,
          onPress: () => editedPoi && onChangeType(editedPoi, type),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  hint: { paddingHorizontal: spacing.xs },
});
