import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Checkbox } from '@/components/ui/checkbox';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';
import { spacing } from '@/constants/theme';
import { MAX_CHECKLIST_TEXT_LENGTH } from '@/lib/checklist';
import type { ChecklistItem } from '@/lib/records/record-types';
import { useStores } from '@/stores/stores-context';

export function ChecklistItems({ items }: { items: ChecklistItem[] }): ReactElement {
  const { t } = useTranslation();
  const { checklist } = useStores();
  const [selectedItem, setSelectedItem] = useState(items[0]);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function openMenu(item: ChecklistItem): void {
    setSelectedItem(item);
    setIsMenuOpen(true);
  }

  return (
    <>
      <ListGroup>
        {items.map((item) => (
          <View key={item.id} style={styles.row}>
            <Checkbox
              label={item.text}
              isChecked={item.done}
              style={styles.checkbox}
              onChange={(done) => checklist.getState().updateItem(item.id, { done })}
            />
            <IconButton
              icon="dots-horizontal"
              tone="textMuted"
              label={t('checklist.options', { text: item.text })}
              onPress={() => openMenu(item)}
            />
          </View>
        ))}
      </ListGroup>
      <ActionSheet
        title={selectedItem.text}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: t('common.edit'), icon: 'pencil-outline', onPress: () => setIsEditorOpen(true) },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => checklist.getState().deleteItem(selectedItem.id),
          },
        ]}
      />
      <TextPromptSheet
        title={t('checklist.editTitle')}
        label={t('checklist.item')}
        initialValue={selectedItem.text}
        maxLength={MAX_CHECKLIST_TEXT_LENGTH}
        isOpen={isEditorOpen}
        onSubmit={(text) => checklist.getState().updateItem(selectedItem.id, { text })}
        onClose={() => setIsEditorOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.lg },
  checkbox: { flex: 1 },
});
