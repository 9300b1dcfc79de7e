import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SafetyNotice } from '@/components/legal/safety-notice';
import { CoverArt } from '@/components/ui/cover-art';
import { Screen } from '@/components/ui/screen';
import { radii } from '@/constants/theme';

export function SafetyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('legal.safety.title')}>
      <CoverArt landscape="glaciers" seed="safety" style={styles.cover} />
      <SafetyNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { height: 160, borderRadius: radii.card } });
