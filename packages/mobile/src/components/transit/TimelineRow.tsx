// A row of the timeline: a marker on a rail that stretches with the row, then its text and time.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconGlyph } from '../common/Icon';

interface TimelineRowProps {
  title: string;
  subtitle?: string;
  time?: string;
  /** Without one, the marker is a stop's dot. */
  icon?: IconGlyph;
  /** The stretch from this row to the next. */
  rail: 'ride' | 'walk' | 'none';
  isCurrent: boolean;
}

const MARKER_SIZE = 28;
const DOT_SIZE = 12;

export function TimelineRow({
  title,
  subtitle,
  time,
  icon,
  rail,
  isCurrent,
}: TimelineRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.markerColumn}>
        {rail !== 'none' && (
          <View style={[styles.rail, rail === 'ride' && styles.rideRail]} />
        )}
        {icon ? (
          <View style={[styles.disc, isCurrent && styles.currentDisc]}>
            <Icon
              glyph={icon}
              color={isCurrent ? 'onFill' : 'text'}
              size={sizes.smallIcon}
            />
          </View>
        ) : (
          <View style={[styles.dot, isCurrent && styles.currentDot]} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="row" color={isCurrent ? 'accent' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary">{subtitle}</AppText>
        )}
      </View>
      {time !== undefined && (
        <AppText variant="secondary" style={styles.time}>
          {time}
        </AppText>
      )}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  row: {
    minHeight: MARKER_SIZE + spacing.sm,
    flexDirection: 'row',
    gap: spacing.md,
  },
  markerColumn: { width: MARKER_SIZE, alignItems: 'center' },
  // It ends under the next row's marker.
  rail: {
    position: 'absolute',
    top: MARKER_SIZE / 2,
    bottom: -MARKER_SIZE / 2,
    width: 2,
    backgroundColor: palette.border,
  },
  rideRail: { width: 4, backgroundColor: palette.accent },
  disc: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: palette.field,
  },
  currentDisc: { backgroundColor: palette.accentFill },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: (MARKER_SIZE - DOT_SIZE) / 2,
    borderWidth: 2,
    borderColor: palette.accent,
    borderRadius: radii.circle,
    backgroundColor: palette.card,
  },
  currentDot: { backgroundColor: palette.accent },
  texts: { flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  time: { paddingTop: spacing.xs },
}));
