import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '@/components/charts/elevation-profile';
import { usePickGpxFile } from '@/components/gpx/use-pick-gpx-file';
import { MapSheetScreen } from '@/components/map/map-sheet-screen';
import type { MapLine } from '@/components/map/map-types';
import {
  buildEndpointMarkers,
  buildNightMarkers,
  buildPoiMarkers,
  buildRouteMapLine,
  buildScrubMarkers,
} from '@/components/map/route-overlays';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { StatRow } from '@/components/ui/stat-row';
import { getTitleVariant, spacing } from '@/constants/theme';
import type { CustomRouteDraft } from '@/lib/custom-route/route-draft';
import { isOvernightPoi } from '@/lib/plan/plan-pois';
import { useServices } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';

const NOTABLE_GAP_M = 250;

interface TrackPreviewProps {
  draft: Omit<CustomRouteDraft, 'id'>;
  isAscentApproximate?: boolean;
  fileName: string;
  maxGapM: number;
  /** Drawn under the track. */
  backgroundLines: MapLine[];
  titleAction?: ReactNode;
  /** Shown above the profile, where the hiker sees it without scrolling. */
  notice?: ReactNode;
  saveLabel: string;
  /** Leaves the screen on success. A rejection is shown above the button. */
  onSave: () => Promise<void>;
  children?: ReactNode;
}

export function TrackPreview({
  draft: { name, line, pois, stageEndKms },
  isAscentApproximate,
  fileName,
  maxGapM,
  backgroundLines,
  titleAction,
  notice,
  saveLabel,
  onSave,
  children,
}: TrackPreviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { haptics } = useServices();
  const pickGpxFile = usePickGpxFile();
  const [scrubKm, setScrubKm] = useState<number | null>(null);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const nightKms = stageEndKms.slice(0, -1);
  const routeMarkers = [
    ...buildEndpointMarkers(line.points),
    ...buildNightMarkers(line, nightKms),
    ...buildPoiMarkers(pois.filter(isOvernightPoi)),
  ];
  const ascent = line.hasElevation
    ? format.getElevationMeasure(line.ascentM, { isApproximate: isAscentApproximate })
    : { value: t('gpx.unknownAscent') };

  function saveTrack(): void {
    setSaveStatus('saving');
    onSave().then(
      () => haptics.play('success'),
      () => setSaveStatus('failed'),
    );
  }

  return (
    <MapSheetScreen
      map={{
        lines: [...backgroundLines, buildRouteMapLine({ line, lineToleranceM: 0 })],
        markers: [...routeMarkers, ...buildScrubMarkers(line, scrubKm)],
        camera: { kind: 'fit', bbox: line.bbox },
      }}
      topRight={
        <IconButton
          variant="glass"
          icon="folder-open-outline"
          label={t('gpx.chooseAnotherFile')}
          onPress={pickGpxFile}
        />
      }
      footer={
        <View style={styles.footer}>
          {saveStatus === 'failed' && (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              message={t('gpx.import.saveFailed')}
            />
          )}
          <Button label={saveLabel} isBusy={saveStatus === 'saving'} onPress={saveTrack} />
        </View>
      }
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant={getTitleVariant(name)}>
            {name}
          </AppText>
          <AppText color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
        </View>
        {titleAction}
      </View>
      <StatRow
        stats={[
          {
            label: t('route.duration'),
            value: format.formatNumber(stageEndKms.length),
            unit: t('route.dayUnit', { count: stageEndKms.length }),
          },
          { label: t('common.distance'), ...format.getDistanceMeasure(line.distanceKm) },
          { label: t('common.ascent'), ...ascent },
        ]}
      />
      {notice}
      {maxGapM > NOTABLE_GAP_M && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('gpx.gapNote', { distance: format.formatShortDistance(maxGapM) })}
        />
      )}
      {line.hasElevation ? (
        <Card>
          <ElevationProfile variant="full" line={line} nightKms={nightKms} onScrub={setScrubKm} />
        </Card>
      ) : (
        <Banner role="note" message={t('gpx.noElevation')} />
      )}
      {children}
    </MapSheetScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  footer: { width: '100%', gap: spacing.sm },
});
