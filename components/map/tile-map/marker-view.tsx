import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { fonts, radii, shadows, TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { StyledMarker } from '@/services/platform-map';

export function MarkerView({
  diameter,
  color,
  borderColor,
  borderWidth,
  symbolColor,
  symbolSize,
  icon,
  label,
  accessibilityLabel,
  onPress,
}: StyledMarker): ReactElement {
  const disc = (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: diameter, height: diameter, backgroundColor: color, borderColor, borderWidth },
      ]}
    >
      {icon && <MaterialCommunityIcons name={icon} size={symbolSize} color={symbolColor} />}
      {!icon && label !== undefined && (
        <Text
          allowFontScaling={false}
          style={[styles.label, { color: symbolColor, fontSize: symbolSize }]}
        >
          {label}
        </Text>
      )}
    </View>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} style={styles.touchArea} onPress={() => onPress()}>
      {disc}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.image}>
      {disc}
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  image: { pointerEvents: 'none' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: shadows.control,
  },
  label: { fontFamily: fonts.bold, includeFontPadding: false },
});
