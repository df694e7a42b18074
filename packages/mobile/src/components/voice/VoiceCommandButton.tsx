// The microphone button. It is hidden when the microphone is denied.

import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsRefused } from '../../store/permissions/permissionsSlice';
import { listenForCommand } from '../../store/voice/listeningThunks';
import { cancelListening } from '../../store/voice/speechThunks';
import { selectIsListening } from '../../store/voice/voiceSlice';
import { sizes } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';

export function VoiceCommandButton(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ensurePermission = useEnsurePermission();
  const isDenied = useAppSelector(state =>
    selectIsRefused(state, 'microphone')
  );
  const isListening = useAppSelector(selectIsListening);
  const listening = useAsyncAction(async () => {
    if (await ensurePermission('microphone')) {
      await dispatch(listenForCommand());
    }
  });

  if (isDenied) {
    return null;
  }

  return (
    <IconButton
      icon={Mic}
      label={t(isListening ? 'voice.stopListening' : 'voice.command')}
      variant={isListening ? 'filled' : 'floating'}
      size={sizes.drivingTouchTarget}
      onPress={isListening ? () => dispatch(cancelListening()) : listening.run}
    />
  );
}
