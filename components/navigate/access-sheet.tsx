import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccessProblem } from '@/components/navigate/use-access-problem';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { spacing } from '@/constants/theme';

interface AccessSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Explains why tracking cannot start. */
export function AccessSheet({ isOpen, onClose }: AccessSheetProps): ReactElement {
  const { t } = useTranslation();
  const problem = useAccessProblem();
  const textKey = `navigation.access.${problem?.reason ?? 'denied'}` as const;

  function openSettings(): void {
    onClose();
    problem?.openSettings();
  }

  return (
    <ModalSheet
      isOpen={isOpen && problem !== null}
      onClose={onClose}
      title={t(`${textKey}.title`)}
      footer={
        <Button
          icon="cog-outline"
          label={t('navigation.access.openSettings')}
          onPress={openSettings}
        />
      }
    >
      <Card style={styles.card}>
        <IconTile icon="map-marker-off-outline" tone="warning" />
        <AppText style={styles.message}>{t(`${textKey}.message`)}</AppText>
      </Card>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
