// A screen's title, with its back button and actions.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { UserText } from './UserText';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** With it, `title` is a name that a user chose. */
  avatar?: ReactNode;
  actions?: ReactNode;
  /** Absent on a tab. */
  onBack?(): void;
}

export function ScreenHeader({
  title,
  subtitle,
  avatar,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, !onBack && styles.withoutBackButton]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {avatar ? <View style={styles.avatar}>{avatar}</View> : null}
      <View style={styles.titles}>
        {title !== undefined &&
          (avatar ? (
            <UserText
              role="heading"
              variant="sheetTitle"
              numberOfLines={1}
              style={styles.name}
            >
              {title}
            </UserText>
          ) : (
            <AppText role="heading" variant="screenTitle" numberOfLines={2}>
              {title}
            </AppText>
          ))}
        {subtitle !== undefined && (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  withoutBackButton: { paddingStart: spacing.gutter },
  avatar: { marginEnd: spacing.xs },
  titles: { flex: 1 },
  name: { alignSelf: 'flex-start' },
});
