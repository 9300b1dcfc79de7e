import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NightSheet } from '@/components/planner/nights/night-sheet';
import { DailyLimitSheet } from '@/components/planner/settings/daily-limit-sheet';
import { DayCountSheet } from '@/components/planner/settings/day-count-sheet';
import { PlanMenu } from '@/components/planner/settings/plan-menu';
import { SectionSheet } from '@/components/planner/settings/section-sheet';
import { StartDatePicker } from '@/components/planner/settings/start-date-picker';
import { SplitStageSheet } from '@/components/planner/split-stage-sheet';
import { DaySheet } from '@/components/planner/stages/day-sheet';
import { SuggestionSheet } from '@/components/planner/suggest/suggestion-sheet';
import { usePlanEditor } from '@/components/planner/use-plan-editor';
import type {
  OpenSheet,
  PlannerSheetProps,
  SheetRequest,
} from '@/components/planner/use-planner-sheet';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { applyChanges } from '@/lib/plan/edit-result';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';

interface RequestedSheetProps extends PlannerSheetProps {
  request: SheetRequest;
  onOpenSheet: OpenSheet;
  onSuggest: () => void;
  onDelete: () => void;
}

export function PlannerSheet({
  request,
  onOpenSheet,
  onSuggest,
  onDelete,
  ...sheetProps
}: RequestedSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { plan, days } = sheetProps.loadedPlan;
  const { applyEdit } = usePlanEditor(plan);

  if ('stageId' in request) {
    const day = days.find(({ stage }) => stage.id === request.stageId);
    if (!day) return null;
    if (request.kind === 'night') return <NightSheet {...sheetProps} day={day} />;
    if (request.kind === 'day')
      return <DaySheet {...sheetProps} day={day} onOpenSheet={onOpenSheet} />;
    return (
      <SplitStageSheet
        {...sheetProps}
        stageIndex={day.stageIndex}
        onSubmit={(result) => applyEdit(result, t('planner.split.done'))}
      />
    );
  }

  switch (request.kind) {
    case 'menu':
      return <PlanMenu {...sheetProps} onOpenSheet={onOpenSheet} onDelete={onDelete} />;
    case 'rename':
      return (
        <TextPromptSheet
          isOpen={sheetProps.isOpen}
          title={t('planner.menu.renameTitle')}
          label={t('planner.menu.name')}
          initialValue={plan.title}
          maxLength={MAX_NAME_LENGTH}
          onSubmit={(title) => applyEdit(applyChanges(plan, { title }))}
          onClose={sheetProps.onClose}
        />
      );
    case 'startDate':
      return <StartDatePicker {...sheetProps} title={t('planner.menu.startDate')} />;
    case 'suggestDate':
      return (
        <StartDatePicker
          {...sheetProps}
          title={t('planner.suggest.dateTitle')}
          onSave={onSuggest}
        />
      );
    case 'dayCount':
      return <DayCountSheet {...sheetProps} />;
    case 'section':
      return <SectionSheet {...sheetProps} />;
    case 'dailyLimit':
      return <DailyLimitSheet {...sheetProps} />;
    case 'suggestion':
      return (
        <SuggestionSheet
          {...sheetProps}
          suggestion={request.suggestion}
          previousDays={request.previousDays}
        />
      );
  }
}
