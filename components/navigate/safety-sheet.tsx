import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyNotice } from '@/components/legal/safety-notice';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';

interface SafetySheetProps {
  isOpen: boolean;
  onAccept: () => void;
  onClose: () => void;
}

export function SafetySheet({ isOpen, onAccept, onClose }: SafetySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('navigation.safety.title')}
      footer={<Button label={t('navigation.safety.accept')} onPress={onAccept} />}
    >
      <SafetyNotice />
    </ModalSheet>
  );
}
