import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii, useTheme } from '@/constants/theme';
import { splitTrackSegments } from '@/lib/activity/track-segments';
import type { TrackPoint } from '@/lib/api/generated/types.gen';
import { getBbox } from '@/lib/geo/geo-point';
import { buildLinePath } from '@/lib/map/line-path';
import { fitViewport, NO_INSETS } from '@/lib/map/viewport';
import { useActivityTrack } from '@/stores/use-activity-track';

const SIZE = { width: 60, height: 60 };
const PADDING = 10;

function buildThumbnailPath(points: TrackPoint[]): string {
  const viewport = fitViewport(getBbox(points), SIZE, NO_INSETS, PADDING);
  return splitTrackSegments(points)
    .map((segment) => buildLinePath(segment, viewport))
    .join('');
}

export function TrackThumbnail({ activityId }: { activityId: string }): ReactElement {
  const { colors, tints } = useTheme();
  const track = useActivityTrack(activityId);
  const points = track.status === 'ready' ? track.value : [];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tints.success }]}>
      {points.length > 1 && (
        <Svg {...SIZE}>
          <Path
            d={buildThumbnailPath(points)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...SIZE, borderRadius: radii.field } });
