// The frame of a map screen: the map, controls that float over it, a draggable sheet and a fixed footer.
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useScreenInsets } from '../../hooks/common/useScreenInsets';
import type { MapFocus } from '../../hooks/map/useFitCamera';
import { floatingShadow, radii, sizes, spacing } from '../../theme/tokens';
import { OfflineNotice } from '../common/OfflineNotice';
import { SharingIndicator } from '../sharing/SharingIndicator';
import { SosIndicator } from '../sos/SosIndicator';
import { FittedMapCanvas } from './FittedMapCanvas';

interface MapSheetLayoutProps {
  focus: MapFocus;
  /** Markers and polylines. */
  mapContent: ReactNode;
  /** A row along the top edge. */
  topBar: ReactNode;
  /** A row that rides on the sheet's top edge. */
  floatingActions?: ReactNode;
  /** The sheet's three heights, in percent. It opens at the middle one. */
  snapPercents?: readonly [number, number, number];
  footer?: ReactNode;
  children: ReactNode;
}

/** A shorter map has no room to keep its markers clear of the floating actions. */
const TALL_MAP_HEIGHT = 340;
const DEFAULT_SNAP_PERCENTS = [15, 45, 85] as const;

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useThemedStyles(createStyles).sheet]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useThemedStyles(createStyles).handle} />;
}

export function MapSheetLayout({
  focus,
  mapContent,
  topBar,
  floatingActions,
  snapPercents = DEFAULT_SNAP_PERCENTS,
  footer,
  children,
}: MapSheetLayoutProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useScreenInsets();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const snapPoints = useMemo(
    () => snapPercents.map(percent => `${percent}%`),
    [snapPercents]
  );

  const middleSheetHeight = (height * snapPercents[1]) / 100;
  const isMapTall = height - middleSheetHeight - insets.top >= TALL_MAP_HEIGHT;
  const sheetTop = useSharedValue(0);
  const floatingActionsStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: Math.max(sheetTop.value - height, -middleSheetHeight) },
    ],
  }));

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View
        style={styles.mapArea}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <FittedMapCanvas
          focus={focus}
          bottomClearance={floatingActions && isMapTall ? sizes.touchTarget : 0}
          topInset={insets.top + spacing.lg + sizes.touchTarget}
          bottomInset={
            isCollapsed ? (height * snapPercents[0]) / 100 : middleSheetHeight
          }
        >
          {mapContent}
        </FittedMapCanvas>
        <View
          pointerEvents="box-none"
          style={[styles.bar, { top: insets.top }]}
        >
          {topBar}
        </View>
        <Animated.View
          pointerEvents="box-none"
          style={[styles.bar, styles.floatingActions, floatingActionsStyle]}
        >
          {floatingActions}
        </Animated.View>
        {/* The sheet loses its position in a container without height. */}
        {height > 0 && (
          <BottomSheet
            index={1}
            snapPoints={snapPoints}
            animatedPosition={sheetTop}
            animateOnMount={false}
            enableDynamicSizing={false}
            // The defaults would make the sheet one English-labelled element that hides its content.
            accessible={false}
            accessibilityLabel={null}
            accessibilityRole={null}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onChange={index => setIsCollapsed(index === 0)}
          >
            <BottomSheetScrollView contentContainerStyle={styles.content}>
              <OfflineNotice />
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        )}
      </View>
      {!insets.isAboveTabBar && <SosIndicator />}
      {!insets.isAboveTabBar && <SharingIndicator />}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  mapArea: { flex: 1, overflow: 'hidden' },
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  floatingActions: {
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  sheet: {
    ...floatingShadow,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: palette.background,
  },
  handle: {
    alignSelf: 'center',
    width: 73,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.circle,
    backgroundColor: palette.border,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
