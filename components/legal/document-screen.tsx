import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';

export function DocumentScreen({ document }: { document: 'privacy' | 'terms' }): ReactElement {
  const { t } = useTranslation();
  const sections = t(`legal.${document}.sections`, { returnObjects: true });
  return (
    <Screen title={t(`legal.${document}.title`)}>
      <ListGroup>
        {sections.map(({ title, text }) => (
          <View key={title} style={styles.section}>
            <AppText role="heading" variant="bodyStrong">
              {title}
            </AppText>
            <AppText color="textMuted">{text}</AppText>
          </View>
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, padding: spacing.lg } });
