// The choice to stay reachable for an SOS, which exists on Android for circle members.
import { useDevice } from '../../context/DeviceContext';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
import { selectCirclePeers } from '../../store/circles/circleSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { stayReachableChanged } from '../../store/sos/sosReadinessSlice';

interface StayReachable {
  isAvailable: boolean;
  /** Null until the user has chosen. */
  isEnabled: boolean | null;
  setIsEnabled(isEnabled: boolean): void;
}

export function useStayReachable(): StayReachable {
  const dispatch = useAppDispatch();
  const ensurePermission = useEnsurePermission();
  const { foregroundService } = useDevice();
  const circlePeers = useAppSelector(selectCirclePeers);
  return {
    isAvailable: foregroundService.isSupported && circlePeers.length > 0,
    isEnabled: useAppSelector(
      state => state.sosReadiness.isStayReachableEnabled
    ),
    setIsEnabled(isEnabled) {
      dispatch(stayReachableChanged(isEnabled));
      if (isEnabled) {
        ensurePermission('notifications');
      }
    },
  };
}
