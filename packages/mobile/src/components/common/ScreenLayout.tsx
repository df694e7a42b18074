// The frame of a screen without a map: header, offline notice, content, and a footer above the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useScreenInsets } from '../../hooks/common/useScreenInsets';
import { spacing } from '../../theme/tokens';
import { OfflineNotice } from './OfflineNotice';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** False when the content is its own list, which then also sets its own padding. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenLayout({
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useScreenInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader {...headerProps} />
      <OfflineNotice style={styles.offlineNotice} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={{ height: insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

const createStyles = defineStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  offlineNotice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
