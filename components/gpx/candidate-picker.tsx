import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { RouteCandidate } from '@/lib/custom-route/route-candidates';
import { joinDetails } from '@/lib/format/join-details';
import { useFormatter } from '@/stores/use-formatter';

interface CandidatePickerProps {
  candidates: RouteCandidate[];
  selectedCandidate: RouteCandidate;
  onSelect: (candidate: RouteCandidate) => void;
}

export function CandidatePicker({
  candidates,
  selectedCandidate,
  onSelect,
}: CandidatePickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(candidate: RouteCandidate): string {
    if (candidate.isWholeFile) return t('gpx.import.wholeFile');
    const number = candidate.lineIndexes[0] + 1;
    const name = candidate.name ?? t('gpx.import.unnamedTrack', { number });
    const count = candidate.trackEndKms.length - 1;
    return count > 0 ? t('gpx.import.joinedTracks', { name, count }) : name;
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="source-branch"
          tone="primary"
          title={getLabel(selectedCandidate)}
          subtitle={t('gpx.import.chooseTrack', { total: candidates.length })}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('gpx.import.tracksTitle')}
        subtitle={t('gpx.import.tracksNote')}
        actions={candidates.map((candidate) => ({
          label: getLabel(candidate),
          subtitle: joinDetails([
            format.formatDistance(candidate.line.distanceKm),
            candidate.line.hasElevation && `↑ ${format.formatElevation(candidate.line.ascentM)}`,
          ]),
          isChecked: candidate === selectedCandidate,
          onPress: () => onSelect(candidate),
        }))}
      />
    </>
  );
}
