// Takes over Android's Back button while a component is mounted on the visible screen.
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

export function useBackButton(onBack: () => void): void {
  const navigation = use(NavigationContext);
  const handlePress = useEffectEvent(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (isVisible) {
      onBack();
    }
    return isVisible;
  });

  // The newest subscription runs first, so a render must not renew it.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress()
    );
    return () => subscription.remove();
  }, []);
}
