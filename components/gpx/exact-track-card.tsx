import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAddExactTrack } from '@/components/gpx/use-add-exact-track';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { spacing } from '@/constants/theme';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { useStores } from '@/stores/stores-context';
import { useFormatter } from '@/stores/use-formatter';
import { useExactTrack } from '@/stores/use-routes';

interface ExactTrackCardProps {
  route: LoadedRoute;
}

/** Renders nothing for a route whose own line is already exact. */
export function ExactTrackCard({ route }: ExactTrackCardProps): ReactElement | null {
  if (route.source === 'exactTrack') return <ActiveTrackCard route={route} />;
  return route.lineToleranceM > 0 ? <OutlineCard route={route} /> : null;
}

function OutlineCard({ route }: ExactTrackCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const addExactTrack = useAddExactTrack(route.id);
  const tolerance = format.formatShortDistance(route.lineToleranceM);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="vector-polyline" tone="warning" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t('gpx.exact.outlineTitle')}</AppText>
          <AppText variant="secondary" color="textMuted">
            {t('gpx.exact.outlineMessage', { tolerance })}
          </AppText>
        </View>
      </View>
      <Button
        variant="tinted"
        size="small"
        icon="plus"
        label={t('gpx.exact.add')}
        onPress={addExactTrack}
      />
    </Card>
  );
}

function ActiveTrackCard({ route }: ExactTrackCardProps): ReactElement {
  const { t } = useTranslation();
  const { customRoutes, services } = useStores();
  const exactTrack = useExactTrack(route.id);
  const addExactTrack = useAddExactTrack(route.id);

  async function confirmRemove(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: t('gpx.exact.removeTitle'),
      message: t('gpx.exact.removeMessage'),
      confirmLabel: t('gpx.exact.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await customRoutes.getState().removeExactTrack(route.id);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="map-marker-path" tone="success" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t('gpx.exact.activeTitle')}</AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {exactTrack?.name}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="tinted"
          size="small"
          label={t('gpx.exact.replace')}
          onPress={addExactTrack}
        />
        <Button
          variant="secondary"
          size="small"
          tone="danger"
          label={t('gpx.exact.remove')}
          onPress={confirmRemove}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
