import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { BrowserDialog } from '@/dev/browser/browser-dialogs';
import type { DatePickerProps } from '@/services/date-picker';

const INPUT_STYLE = { padding: 10, fontSize: 16, fontFamily: 'Inter_400Regular' };

export function BrowserDatePicker({
  value,
  title,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <BrowserDialog
        title={title}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onClose={(isConfirmed) => (isConfirmed && date ? onConfirm(date) : onDismiss())}
      >
        <input
          type="date"
          max="9999-12-31"
          aria-label={title}
          value={date}
          style={INPUT_STYLE}
          onChange={(event) => setDate(event.target.value)}
        />
      </BrowserDialog>
    </Modal>
  );
}
