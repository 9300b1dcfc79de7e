import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackSelection } from '@/components/gpx/use-track-selection';
import { ListRow } from '@/components/ui/list-row';
import { PagedListGroup } from '@/components/ui/paged-list-group';
import type { RouteCandidate } from '@/lib/custom-route/route-candidates';
import type { GpxLine } from '@/lib/gpx/gpx-types';

const INITIAL_TRACK_COUNT = 4;

interface JoinedTrackListProps {
  lines: GpxLine[];
  candidate: RouteCandidate;
  selection: TrackSelection;
}

/** Geometry cannot tell a side trip at a line's end from its last day, so the hiker decides. */
export function JoinedTrackList({
  lines,
  candidate,
  selection: { excludedLineIndexes, toggleTrack },
}: JoinedTrackListProps): ReactElement | null {
  const { t } = useTranslation();
  const lineIndexes = sort([...candidate.lineIndexes, ...excludedLineIndexes]);
  if (lineIndexes.length === 1) return null;

  return (
    <PagedListGroup
      title={t('gpx.import.joinedTitle')}
      items={lineIndexes}
      initialCount={INITIAL_TRACK_COUNT}
      renderItem={(lineIndex) => (
        <ListRow
          key={lineIndex}
          role="checkbox"
          title={lines[lineIndex].name ?? t('gpx.import.unnamedTrack', { number: lineIndex + 1 })}
          isChecked={!excludedLineIndexes.includes(lineIndex)}
          onPress={() => toggleTrack(lineIndex)}
        />
      )}
    />
  );
}
