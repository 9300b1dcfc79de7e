import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TrackThumbnail } from '@/components/activities/track-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';
import { joinUnbreakableDetails } from '@/lib/format/join-details';
import type { Activity } from '@/lib/records/record-types';
import { useFormatter } from '@/stores/use-formatter';

export function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const format = useFormatter();
  const router = useRouter();
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={activity.name}
        subtitle={format.formatDay(activity.startedAt)}
        leading={<TrackThumbnail activityId={activity.id} />}
        hasChevron
        onPress={() => router.push(`/activity/${activity.id}`)}
      >
        <AppText variant="secondaryStrong">
          {joinUnbreakableDetails([
            format.formatDistance(activity.distanceKm),
            `↑ ${format.formatElevation(activity.ascentM)}`,
            format.formatDuration(activity.movingSec),
          ])}
        </AppText>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.sm } });
