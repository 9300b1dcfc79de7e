import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/stores/stores-context';

interface TextPromptProps {
  label: string;
  initialValue?: string;
  placeholder?: string;
  hint?: string;
  maxLength: number;
  submitLabel?: string;
  isMultiline?: boolean;
  /** Accepts empty text. */
  isOptional?: boolean;
  /** Receives trimmed text. The sheet then closes, unless the result is `false`. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

interface TextPromptSheetProps extends TextPromptProps {
  isOpen: boolean;
  title: string;
}

export function TextPromptSheet({
  isOpen,
  title,
  onClose,
  ...promptProps
}: TextPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const [isDirty, setIsDirty] = useState(false);

  function closeSheet(): void {
    setIsDirty(false);
    onClose();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('ui.discardTitle'),
      message: t('ui.discardMessage'),
      confirmLabel: t('ui.discard'),
      cancelLabel: t('ui.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) closeSheet();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={isDirty ? confirmDiscard : closeSheet}
    >
      <TextPrompt {...promptProps} onClose={closeSheet} onDirtyChange={setIsDirty} />
    </ModalSheet>
  );
}

function TextPrompt({
  initialValue = '',
  submitLabel,
  isMultiline = false,
  isOptional = false,
  onSubmit,
  onClose,
  onDirtyChange,
  ...fieldProps
}: TextPromptProps & { onDirtyChange: (isDirty: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
    onDirtyChange(nextText !== initialValue);
  }

  async function submitText(): Promise<void> {
    if (!isOptional && text.trim() === '') {
      setError(t('ui.required'));
      return;
    }
    setIsSubmitting(true);
    const result = await Promise.resolve(onSubmit(text.trim())).finally(() =>
      setIsSubmitting(false),
    );
    if (result !== false) onClose();
  }

  return (
    <>
      <TextField
        autoFocus
        value={text}
        error={error}
        multiline={isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        onChangeText={changeText}
        onSubmitEditing={isMultiline ? undefined : submitText}
        {...fieldProps}
      />
      <Button label={submitLabel ?? t('common.save')} isBusy={isSubmitting} onPress={submitText} />
    </>
  );
}
