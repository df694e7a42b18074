// Draws the banner that `showBanner` asks for.
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { BANNER_TOAST_TYPE } from '../../services/banners';
import { floatingShadow, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;
const TOAST_CONFIG = {
  [BANNER_TOAST_TYPE]: (params: ToastConfigParams<unknown>) => (
    <Banner {...params} />
  ),
};

function Banner({
  text1,
  text2,
  isVisible,
  onPress,
}: ToastConfigParams<unknown>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-hidden={!isVisible} onPress={onPress} style={styles.banner}>
      <AppText variant="cardTitle" numberOfLines={2}>
        {text1}
      </AppText>
      {text2 ? (
        <AppText variant="secondary" numberOfLines={3}>
          {text2}
        </AppText>
      ) : null}
    </Touchable>
  );
}

export function BannerHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      type={BANNER_TOAST_TYPE}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={insets.top + spacing.sm}
    />
  );
}

const createStyles = defineStyles(palette => ({
  banner: {
    ...floatingShadow,
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.input,
    backgroundColor: palette.card,
  },
}));
