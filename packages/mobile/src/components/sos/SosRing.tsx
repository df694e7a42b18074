// A red disc with a short label, inside a ring that shows progress.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../context/AppearanceContext';
import { AppText } from '../common/AppText';

interface SosRingProps {
  label: string;
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

const SIZE = 192;
/** On a taller screen the ring moves down, to stay within reach of a thumb. */
const SHORT_SCREEN_HEIGHT = 667;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 12;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const DISC_RADIUS = CENTER - 20;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function SosRing({ label, progress }: SosRingProps): ReactElement {
  const palette = usePalette();
  const marginTop =
    Math.max(0, useWindowDimensions().height - SHORT_SCREEN_HEIGHT) / 2;
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));
  return (
    <View aria-hidden style={[styles.ring, { marginTop }]}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={DISC_RADIUS}
          fill={palette.dangerFill}
        />
        <Circle {...RING_PROPS} stroke={palette.dangerTint} />
        <AnimatedCircle
          {...RING_PROPS}
          stroke={palette.danger}
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={progressProps}
        />
      </Svg>
      <AppText variant="brand" color="onFill" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
