import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type Animated from 'react-native-reanimated';
import { useSharedValue, type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapBackButton, MapButtonColumn } from '@/components/map/map-buttons';
import { MapTopBar } from '@/components/map/map-top-bar';
import type { RouteMapHandle } from '@/components/map/map-types';
import { RouteMap, type RouteMapProps } from '@/components/map/route-map';
import { hasOutline } from '@/components/map/route-overlays';
import { ScrubPointContext } from '@/components/map/scrub-point-context';
import { SheetFooter } from '@/components/map/sheet-footer';
import {
  SHEET_POSITIONS,
  SheetHandle,
  SheetPositionContext,
  type SheetPosition,
} from '@/components/map/sheet-handle';
import { SheetResizeGuard } from '@/components/map/sheet-resize-guard';
import { SheetVisibilityListener } from '@/components/map/sheet-visibility-listener';
import { useLayoutSize } from '@/components/map/use-layout-size';
import { useSheetPosition } from '@/components/map/use-sheet-position';
import { IconButton } from '@/components/ui/icon-button';
import { SheetBackground } from '@/components/ui/sheet-background';
import { spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';
import { getMapAreas } from '@/lib/map/map-areas';
import { DEFAULT_MIDDLE_HEIGHT, getSheetHeights } from '@/lib/map/sheet-heights';
import type { Point } from '@/lib/map/viewport';

/** The sheet waits for this much vertical travel, which leaves horizontal drags to its content. */
const SHEET_DRAG_THRESHOLD = 10;

export interface MapSheetHandle extends RouteMapHandle {
  snapTo(position: SheetPosition): void;
}

interface MapSheetScreenProps {
  map: Omit<RouteMapProps, 'insets' | 'fitAreas' | 'ref'>;
  /** On the root of a tab there is no back button, and the tab bar covers the bottom safe area. */
  isInTabs?: boolean;
  /** Replaces the back button. */
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** Floats under the top buttons. */
  banner?: ReactNode;
  /** Float above the sheet. Without them, a recentre button appears once the map has been moved. */
  mapButtons?: ReactNode;
  footer?: ReactNode;
  /** The sheet's initial height: a share of the screen up to 1, and points above that. */
  middleHeight?: number;
  /** From `useAnimatedRef`, for the `scrollableRef` of a sortable list. */
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<MapSheetHandle>;
  children: ReactNode;
}

/** A full-bleed map under a sheet with three heights. The camera frames what is left visible. */
export function MapSheetScreen({
  map,
  isInTabs = false,
  topLeft,
  topRight,
  banner,
  mapButtons,
  footer,
  middleHeight = DEFAULT_MIDDLE_HEIGHT,
  scrollRef,
  contentStyle,
  ref,
  children,
}: MapSheetScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const bottomInset = isInTabs ? 0 : safeArea.bottom;
  const [screenSize, handleScreenLayout] = useLayoutSize(useWindowDimensions());
  const [topBarSize, handleTopBarLayout] = useLayoutSize({
    width: screenSize.width,
    height: safeArea.top + spacing.sm + (isInTabs ? 0 : TOUCH_TARGET_SIZE),
  });
  const [footerSize, handleFooterLayout] = useLayoutSize({ width: 0, height: bottomInset });
  const footerHeight = footer ? footerSize.height : bottomInset;
  const heights = getSheetHeights({
    screenHeight: screenSize.height,
    topBarHeight: topBarSize.height,
    footerHeight,
    middleHeight,
  });
  // In a shrinking window, heights in points would be clamped to one position, and lose their index.
  const snapPoints = SHEET_POSITIONS.map((name) => `${(100 * heights[name]) / screenSize.height}%`);

  const mapRef = useRef<RouteMapHandle>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const sheetTop = useSharedValue(screenSize.height - heights.middle);
  const scrubPoint = useSharedValue<Point | null>(null);
  const { position, snapTo, handleIndexChange, handleVisibilityChange } =
    useSheetPosition(sheetRef);
  const [isMapMoved, setIsMapMoved] = useState(false);

  function recenterMap(): void {
    setIsMapMoved(false);
    mapRef.current?.recenter();
  }

  function handleUserMove(): void {
    setIsMapMoved(true);
    map.onUserMove?.();
  }

  useImperativeHandle(ref, () => ({
    recenter: recenterMap,
    zoomBy: (zoomDelta) => mapRef.current?.zoomBy(zoomDelta),
    snapTo,
  }));

  const mapAreas = getMapAreas({
    safeAreaTop: safeArea.top,
    topBarHeight: topBarSize.height,
    sheetHeight: position === 'low' ? heights.low : heights.middle,
    hasBanner: Boolean(banner),
    hasOutlineLabel: hasOutline(map.lines),
    hasSideButtons: Boolean(mapButtons),
  });

  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background }]}
      onLayout={handleScreenLayout}
    >
      <ScrubPointContext value={scrubPoint}>
        <RouteMap {...map} {...mapAreas} ref={mapRef} onUserMove={handleUserMove} />
      </ScrubPointContext>
      <MapButtonColumn sheetTop={sheetTop} minSheetTop={screenSize.height - heights.middle}>
        {mapButtons}
        {!mapButtons && isMapMoved && (
          <IconButton
            variant="glass"
            icon="fit-to-screen-outline"
            label={t('map.recenter')}
            onPress={recenterMap}
          />
        )}
      </MapButtonColumn>
      <MapTopBar
        left={topLeft ?? (isInTabs ? null : <MapBackButton />)}
        right={topRight}
        banner={banner}
        onLayout={handleTopBarLayout}
      />
      <SheetPositionContext value={position}>
        <BottomSheet
          ref={sheetRef}
          index={SHEET_POSITIONS.indexOf('middle')}
          snapPoints={snapPoints}
          animatedPosition={sheetTop}
          animateOnMount={false}
          enableDynamicSizing={false}
          activeOffsetY={[-SHEET_DRAG_THRESHOLD, SHEET_DRAG_THRESHOLD]}
          keyboardBehavior="extend"
          keyboardBlurBehavior="restore"
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onAnimate={(_fromIndex, toIndex, _fromTop, toTop) => handleIndexChange(toIndex, toTop)}
          onChange={handleIndexChange}
        >
          <SheetResizeGuard />
          <SheetVisibilityListener onChange={handleVisibilityChange} />
          <BottomSheetScrollView
            // The library forwards an Animated.ScrollView, but types its ref more narrowly.
            ref={scrollRef as Ref<BottomSheetScrollViewMethods> | undefined}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          >
            <View
              style={[styles.content, contentStyle, { paddingBottom: footerHeight + spacing.xl }]}
            >
              <ScrubPointContext value={scrubPoint}>{children}</ScrubPointContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetPositionContext>
      {footer ? (
        <SheetFooter bottomInset={bottomInset} onLayout={handleFooterLayout}>
          {footer}
        </SheetFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xxs },
});
