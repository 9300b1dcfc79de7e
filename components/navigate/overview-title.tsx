import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';

/** With less room than this at the default text size, the pill or button wraps under the title. */
const MIN_TITLE_WIDTH = 140;

interface OverviewTitleProps {
  title: string;
  subtitle?: string;
  pill?: ReactNode;
  /** Omitted during a recording, whose plan and day are fixed. */
  onChangeDay?: () => void;
}

export function OverviewTitle({
  title,
  subtitle,
  pill,
  onChangeDay,
}: OverviewTitleProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {pill ? <View>{pill}</View> : null}
      {onChangeDay && (
        <Button
          variant="secondary"
          size="small"
          label={t('navigation.change')}
          aria-label={t('navigation.changeDay')}
          onPress={onChangeDay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
