// An outlined choice that is filled while selected.
import type { ReactElement, ReactNode } from 'react';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface PillProps {
  role: 'checkbox' | 'radio';
  label: string;
  icon?: IconGlyph;
  avatar?: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

export function Pill({
  role,
  label,
  icon,
  avatar,
  isSelected,
  onPress,
}: PillProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.pill,
        avatar !== undefined && styles.withAvatar,
        isSelected && styles.selected,
      ]}
    >
      {avatar}
      {icon && <Icon glyph={icon} color={color} size={sizes.smallIcon} />}
      <AppText
        variant="row"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(palette => ({
  pill: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.pill,
  },
  withAvatar: { paddingStart: spacing.sm },
  selected: {
    borderColor: palette.accentFill,
    backgroundColor: palette.accentFill,
  },
  label: { flexShrink: 1 },
}));
