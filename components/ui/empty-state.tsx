import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Action } from '@/components/ui/action';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { CoverArt } from '@/components/ui/cover-art';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { radii, spacing, type Tone } from '@/constants/theme';
import type { Landscape } from '@/lib/api/generated/types.gen';

const PICTURE_WIDTH = 184;

export interface EmptyStateProps {
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  landscape?: Landscape;
  /** Replaces the picture where there is little room, such as in a sheet. */
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  title,
  message,
  action,
  secondaryAction,
  landscape = 'mountains',
  icon,
  tone = 'primary',
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={60} />
      ) : (
        <CoverArt landscape={landscape} seed="empty" style={styles.picture} />
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant={icon ? 'heading' : 'sheetTitle'} align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  picture: {
    width: PICTURE_WIDTH,
    height: 144,
    borderRadius: radii.card,
    borderTopLeftRadius: PICTURE_WIDTH / 2,
    borderTopRightRadius: PICTURE_WIDTH / 2,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 320 },
  actions: { gap: spacing.xs, minWidth: 200, maxWidth: '100%' },
});
