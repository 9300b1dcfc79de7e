import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGpxExport } from '@/components/gpx/use-gpx-export';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { useGoBack } from '@/components/ui/use-go-back';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';
import type { Activity } from '@/lib/records/record-types';
import { useStores } from '@/stores/stores-context';
import { useRecord } from '@/stores/use-records';

export function ActivityActions({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { records, services } = useStores();
  const { exportActivity } = useGpxExport();
  const plan = useRecord('plan', activity.planId);
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteActivity(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: t('activities.deleteTitle', { name: activity.name }),
      message: t('activities.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await records.activity.getState().remove(activity.id);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          tone="info"
          title={t('common.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon="export-variant"
          tone="info"
          title={t('activities.exportGpx')}
          onPress={() => exportActivity(activity)}
        />
        {plan && (
          <ListRow
            icon="calendar-text-outline"
            tone="info"
            title={t('activities.openPlan')}
            subtitle={plan.title}
            hasChevron
            onPress={() => router.push(`/plan/${plan.id}`)}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          isDestructive
          title={t('common.delete')}
          onPress={deleteActivity}
        />
      </ListGroup>
      <TextPromptSheet
        title={t('activities.renameTitle')}
        label={t('activities.name')}
        initialValue={activity.name}
        maxLength={MAX_NAME_LENGTH}
        isOpen={isRenaming}
        onSubmit={(name) => records.activity.getState().save(activity.id, { ...activity, name })}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
