import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRefusal } from '@/components/checklist/describe-refusal';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import type { ChecklistRefusal } from '@/lib/checklist';
import { useStores } from '@/stores/stores-context';

export function AddItemField({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const { checklist } = useStores();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<ChecklistRefusal | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setRefusal(null);
  }

  function addItem(): void {
    const newRefusal = checklist.getState().addItem(planId, text);
    if (newRefusal) setRefusal(newRefusal);
    else changeText('');
  }

  return (
    <TextField
      isLabelHidden
      label={t('checklist.newItem')}
      placeholder={t('checklist.placeholder')}
      value={text}
      error={refusal ? describeRefusal(refusal, t) : undefined}
      returnKeyType="next"
      submitBehavior="submit"
      trailing={<IconButton icon="plus" label={t('checklist.add')} onPress={addItem} />}
      onChangeText={changeText}
      onSubmitEditing={addItem}
    />
  );
}
