import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StageOptions } from '@/components/gpx/use-route-draft';
import { ListGroup } from '@/components/ui/list-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stepper } from '@/components/ui/stepper';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/stores/use-formatter';

const MIN_LIMIT_KM = 5;
const MAX_LIMIT_KM = 60;

interface StageOptionsSectionProps {
  hasTrackStages: boolean;
  options: StageOptions;
  onChange: (options: StageOptions) => void;
}

export function StageOptionsSection({
  hasTrackStages,
  options,
  onChange,
}: StageOptionsSectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();

  function convertToWholeUnits(km: number): number {
    return Math.round(format.convertFromKm(km));
  }

  return (
    <ListGroup title={t('gpx.import.daysTitle')} footnote={t('gpx.import.daysNote')}>
      <View style={styles.controls}>
        {hasTrackStages && (
          <SegmentedControl
            label={t('gpx.import.daysTitle')}
            optionRole="radio"
            options={[
              { value: 'tracks', label: t('gpx.import.byTrack') },
              { value: 'dailyLimit', label: t('gpx.import.byDistance') },
            ]}
            value={options.source}
            onChange={(source) => onChange({ ...options, source })}
          />
        )}
        {(!hasTrackStages || options.source === 'dailyLimit') && (
          <Stepper
            label={t('gpx.import.dailyLimit')}
            value={convertToWholeUnits(options.maxDailyKm)}
            min={convertToWholeUnits(MIN_LIMIT_KM)}
            max={convertToWholeUnits(MAX_LIMIT_KM)}
            formatValue={(value) => format.formatDistance(format.convertToKm(value))}
            onChange={(value) => onChange({ ...options, maxDailyKm: format.convertToKm(value) })}
          />
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
