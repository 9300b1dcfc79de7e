import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Action } from '@/components/ui/action';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { radii, shadows, spacing, type Tone, useTheme } from '@/constants/theme';

/** Larger text in a solid banner would cover the map and its buttons. */
const MAX_SOLID_FONT_SCALE = 1.4;

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** `solid` is for an alert that floats over a map. */
  variant?: 'tinted' | 'solid';
  /** `alert` and `status` are announced when they appear; a `note` is not. */
  role?: 'alert' | 'status' | 'note';
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-outline',
  variant = 'tinted',
  role,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const isSolid = variant === 'solid';
  const accentColor = isSolid ? 'onPrimary' : tone;
  const fillStyle = isSolid
    ? { backgroundColor: colors[tone], boxShadow: shadows.floating }
    : { backgroundColor: tints[tone] };
  const textProps = isSolid ? { maxFontSizeMultiplier: MAX_SOLID_FONT_SCALE } : {};
  const defaultRole = tone === 'danger' ? 'alert' : 'status';
  useAnnouncement(role === 'note' ? undefined : (title ?? message));

  return (
    <View style={[styles.banner, isSolid && styles.solid, fillStyle, style]}>
      <Icon name={icon} size={isSolid ? 28 : 20} color={accentColor} />
      <View style={styles.body}>
        <View accessible role={role ?? defaultRole}>
          {title ? (
            <AppText
              variant={isSolid ? 'heading' : 'bodyStrong'}
              color={accentColor}
              {...textProps}
            >
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText
              variant={isSolid ? 'body' : 'secondary'}
              color={isSolid ? 'onPrimary' : 'text'}
              {...textProps}
            >
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Button variant="secondary" size="small" tone={tone} style={styles.action} {...action} />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.close')}
          variant={isSolid ? 'filled' : 'plain'}
          tone={tone}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  solid: { alignItems: 'center' },
  body: { flex: 1, gap: spacing.sm, justifyContent: 'center' },
  action: { alignSelf: 'flex-start' },
  dismiss: { margin: -spacing.md },
});
