import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GpxFile } from '@/components/gpx/use-gpx-file';
import { useToast } from '@/components/ui/use-toast';
import {
  findClosestCandidate,
  findRouteCandidates,
  type RouteCandidate,
} from '@/lib/custom-route/route-candidates';
import { GpxError } from '@/lib/gpx/gpx-error';

export interface TrackSelection {
  /** The candidates that the file has without the excluded tracks. */
  candidates: RouteCandidate[];
  excludedLineIndexes: number[];
  /** Excludes a track or includes it again. It is refused if no valid line remains. */
  toggleTrack(lineIndex: number): void;
}

/** `onChange` receives the new candidate that is closest to `candidate`. */
export function useTrackSelection(
  file: GpxFile,
  candidate: RouteCandidate,
  onChange: (candidate: RouteCandidate) => void,
): TrackSelection {
  const { t } = useTranslation();
  const showToast = useToast();
  const [candidates, setCandidates] = useState(file.candidates);
  const [excludedLineIndexes, setExcludedLineIndexes] = useState<number[]>([]);

  function toggleTrack(lineIndex: number): void {
    const nextIndexes = excludedLineIndexes.includes(lineIndex)
      ? excludedLineIndexes.filter((index) => index !== lineIndex)
      : [...excludedLineIndexes, lineIndex];
    try {
      const nextCandidates = findRouteCandidates(file.document, nextIndexes);
      setCandidates(nextCandidates);
      setExcludedLineIndexes(nextIndexes);
      onChange(findClosestCandidate(nextCandidates, [...candidate.lineIndexes, lineIndex]));
    } catch (error) {
      if (!(error instanceof GpxError)) throw error;
      showToast(t('gpx.import.trackRequired'));
    }
  }

  return { candidates, excludedLineIndexes, toggleTrack };
}
