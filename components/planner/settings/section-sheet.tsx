import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditPreviewSheet } from '@/components/planner/settings/edit-preview-sheet';
import { TerminusList } from '@/components/planner/settings/terminus-list';
import { usePlanLabels } from '@/components/planner/use-plan-labels';
import type { PlannerSheetProps } from '@/components/planner/use-planner-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Direction } from '@/lib/api/generated/types.gen';
import { zDirection } from '@/lib/api/generated/zod.gen';
import { applyChanges } from '@/lib/plan/edit-result';
import {
  getSectionChoice,
  isWholeLoop,
  reverseSectionChoice,
  setSection,
  type SectionChoice,
  type Terminus,
} from '@/lib/plan/section-edits';
import { isClockwise, isOutAndBack, listTermini } from '@/lib/plan/termini';
import { useServices } from '@/stores/stores-context';

export function SectionSheet(sheetProps: PlannerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const labels = usePlanLabels();
  const { plan, route } = sheetProps.loadedPlan;
  const [editedChoice, setEditedChoice] = useState<SectionChoice | null>(null);
  const [pickedEnd, setPickedEnd] = useState<'start' | 'finish' | null>(null);

  const choice = editedChoice ?? getSectionChoice(plan);
  const isFullLoop = isWholeLoop(route, choice);
  // Reversing a whole out-and-back walks the same path, at the pace meant for the descent.
  const hasOneDirection = isFullLoop && choice.direction === 'forward' && isOutAndBack(route.line);
  const clockwiseDirection = isClockwise(route.line) ? 'forward' : 'reverse';
  const termini = listTermini(route, plan);

  function formatDirection(direction: Direction): string {
    if (!route.isLoop) return t(`planner.section.${direction}`);
    return t(`planner.section.${direction === clockwiseDirection ? 'clockwise' : 'anticlockwise'}`);
  }

  function formatTerminus({ poiId, routeKm }: Terminus): string {
    return route.pois.find(({ id }) => id === poiId)?.name ?? labels.formatWaymark(routeKm);
  }

  function changeDirection(direction: Direction): void {
    if (direction !== choice.direction) setEditedChoice(reverseSectionChoice(choice));
  }

  function selectTerminus(terminus: Terminus): void {
    const start = pickedEnd === 'start' ? terminus : choice.start;
    const finish = pickedEnd === 'finish' || isFullLoop ? terminus : choice.finish;
    setEditedChoice({ ...choice, start, finish });
    setPickedEnd(null);
  }

  return (
    <>
      <EditPreviewSheet
        {...sheetProps}
        title={t('planner.section.title')}
        hint={t('planner.section.hint')}
        result={
          editedChoice ? setSection(plan, route, editedChoice, createId) : applyChanges(plan, {})
        }
      >
        {!hasOneDirection && (
          <SegmentedControl
            label={t('planner.section.direction')}
            options={zDirection.options.map((value) => ({ value, label: formatDirection(value) }))}
            value={choice.direction}
            onChange={changeDirection}
          />
        )}
        <ListGroup>
          <ListRow
            icon="play"
            tone="success"
            title={t('planner.start')}
            subtitle={formatTerminus(choice.start)}
            hasChevron
            onPress={() => setPickedEnd('start')}
          />
          <ListRow
            icon="flag-checkered"
            tone="text"
            title={t('planner.finish')}
            subtitle={isFullLoop ? t('planner.section.wholeLoop') : formatTerminus(choice.finish)}
            hasChevron
            onPress={() => setPickedEnd('finish')}
          />
        </ListGroup>
      </EditPreviewSheet>
      <ModalSheet
        isOpen={pickedEnd !== null}
        title={t(
          pickedEnd === 'start' ? 'planner.section.chooseStart' : 'planner.section.chooseFinish',
        )}
        onClose={() => setPickedEnd(null)}
      >
        {route.isLoop && pickedEnd === 'finish' && (
          <ListGroup>
            <ListRow
              icon="autorenew"
              tone="primary"
              title={t('planner.section.wholeLoop')}
              isChecked={isFullLoop}
              onPress={() => selectTerminus(choice.start)}
            />
          </ListGroup>
        )}
        <TerminusList
          termini={choice.direction === 'forward' ? termini : [...termini].reverse()}
          selectedTerminus={
            pickedEnd === 'finish' && isFullLoop ? null : choice[pickedEnd ?? 'start']
          }
          onSelect={selectTerminus}
        />
      </ModalSheet>
    </>
  );
}
