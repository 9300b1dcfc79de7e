import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddItemField } from '@/components/checklist/add-item-field';
import { ChecklistItems } from '@/components/checklist/checklist-items';
import { PackingLists } from '@/components/checklist/packing-lists';
import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { spacing } from '@/constants/theme';
import { useChecklist } from '@/stores/use-checklist';

export function ChecklistSection({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const checklist = useChecklist(planId);
  const doneCount = checklist.filter((item) => item.done).length;
  const progressLabel = t('checklist.progress', { doneCount, itemCount: checklist.length });

  return (
    <View style={styles.section}>
      <AddItemField planId={planId} />
      {checklist.length > 0 && (
        <>
          <View style={styles.progress}>
            <ProgressBar
              tone="success"
              progress={doneCount / checklist.length}
              label={progressLabel}
              style={styles.bar}
            />
            <AppText variant="secondaryStrong" color="textMuted">
              {progressLabel}
            </AppText>
          </View>
          <ChecklistItems items={checklist} />
        </>
      )}
      <PackingLists planId={planId} items={checklist} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  bar: { flex: 1 },
});
