import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { CoverArt } from '@/components/ui/cover-art';
import { spacing } from '@/constants/theme';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card isPadded={false}>
      <CoverArt landscape="lakes" seed="account" style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {t('account.guest.title')}
          </AppText>
          <AppText color="textMuted">{t('account.guest.message')}</AppText>
        </View>
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            label={t('account.signIn')}
            onPress={() => router.navigate('/account/sign-in')}
          />
          <Button
            size="small"
            label={t('account.createAccount')}
            onPress={() => router.navigate('/account/create')}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 112 },
  body: { gap: spacing.md, padding: spacing.lg },
  texts: { gap: spacing.xxs },
});
