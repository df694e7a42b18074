// Gives the reason for a permission before the system asks for it.
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext';
import {
  PermissionPromptContext,
  type EnsurePermission,
} from '../../context/PermissionPromptContext';
import type { PermissionName } from '../../services/device/types';
import { useAppDispatch } from '../../store/hooks';
import {
  checkPermissions,
  requestPermission,
} from '../../store/permissions/permissionsSlice';
import { AppText } from '../common/AppText';
import { ButtonPair } from '../common/ButtonPair';
import { ModalSheet } from '../common/ModalSheet';

interface PermissionPromptProviderProps {
  children: ReactNode;
}

interface Prompt {
  name: PermissionName;
  resolve(isAccepted: boolean): void;
}

export function PermissionPromptProvider({
  children,
}: PermissionPromptProviderProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissions } = useDevice();
  const [[prompt], setPromptQueue] = useState<Prompt[]>([]);

  const ensurePermission = useCallback<EnsurePermission>(
    async name => {
      const status = await permissions.checkPermission(name);
      if (status !== 'requestable') {
        await dispatch(checkPermissions());
        return status === 'granted';
      }
      const isAccepted = await new Promise<boolean>(resolve =>
        setPromptQueue(queue => [...queue, { name, resolve }])
      );
      setPromptQueue(queue => queue.slice(1));
      return isAccepted && dispatch(requestPermission(name));
    },
    [dispatch, permissions]
  );

  return (
    <PermissionPromptContext value={ensurePermission}>
      {children}
      {prompt && (
        <ModalSheet
          title={t(`permissions.${prompt.name}.title`)}
          onClose={() => prompt.resolve(false)}
          footer={
            <ButtonPair
              secondary={{
                label: t('common.notNow'),
                onPress: () => prompt.resolve(false),
              }}
              primary={{
                label: t('common.continue'),
                onPress: () => prompt.resolve(true),
              }}
            />
          }
        >
          <AppText color="secondaryText">
            {t(`permissions.${prompt.name}.reason`)}
          </AppText>
        </ModalSheet>
      )}
    </PermissionPromptContext>
  );
}
