// What every layer over the app does: hides the keyboard and the app, and closes on Back or navigation.

import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/common/useBackButton';

import { SheetRegistrationContext } from './SheetHost';

export function useModalLayer(onClose: () => void): void {
  const registerSheet = use(SheetRegistrationContext);
  const navigation = use(NavigationContext);

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet?.();
  }, [registerSheet]);

  // A notification can open another screen underneath.
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose]
  );

  useBackButton(onClose);
}
