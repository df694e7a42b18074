// A sheet over the whole app, open while it is mounted. It is not a native modal,
// because iOS cannot present one while another is closing. Its content is rendered
// outside the navigator, so it takes navigation and permission requests as props.
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useModalLayer } from './useModalLayer';

interface ModalSheetProps {
  title: string;
  footer?: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

const ENTERING_ANIMATION = FadeInDown.duration(180);

export function ModalSheet({
  title,
  footer,
  onClose,
  children,
}: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  useModalLayer(onClose);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          onPress={() => onClose()}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          entering={ENTERING_ANIMATION}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="sheetTitle" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const createStyles = defineStyles(palette => ({
  backdrop: { backgroundColor: palette.backdrop },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: palette.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingStart: spacing.gutter,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
}));
