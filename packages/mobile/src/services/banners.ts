// Shows a short notice at the top of the screen.
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

interface Banner {
  title: string;
  body?: string;
  onPress?(): void;
}

export const BANNER_TOAST_TYPE = 'banner';
const NOTICE_DURATION_MS = 10_000;
const CONFIRMATION_DURATION_MS = 4000;

export function showBanner({ title, body, onPress }: Banner): void {
  AccessibilityInfo.announceForAccessibility([title, body].join(' '));
  Toast.show({
    type: BANNER_TOAST_TYPE,
    text1: title,
    text2: body,
    visibilityTime: body ? NOTICE_DURATION_MS : CONFIRMATION_DURATION_MS,
    onPress: () => {
      hideBanner();
      onPress?.();
    },
  });
}

export function hideBanner(): void {
  Toast.hide();
}
