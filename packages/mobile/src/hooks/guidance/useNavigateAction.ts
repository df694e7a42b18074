// The Navigate action: it starts guidance to a destination, or returns to it if it is running.

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
import {
  selectGuidedTrip,
  selectIsGuiding,
} from '../../store/guidance/guidanceSelectors';
import {
  guidanceStarted,
  type GuidedTrip,
} from '../../store/guidance/guidanceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useAsyncAction } from '../common/useAsyncAction';

interface NavigateAction {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

export function useNavigateAction(trip: GuidedTrip): NavigateAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const ensurePermission = useEnsurePermission();
  const runningTrip = useAppSelector(state =>
    selectIsGuiding(state) ? selectGuidedTrip(state) : null
  );
  const isRunning =
    runningTrip?.source.id === trip.source.id &&
    runningTrip.travelMode === trip.travelMode;

  // Without the permission, the Navigation screen explains what is missing.
  const start = useAsyncAction(async () => {
    if (await ensurePermission('location')) {
      await ensurePermission('preciseLocation');
    }
    if (!isRunning) {
      dispatch(guidanceStarted(trip));
    }
    navigation.navigate('Guidance', undefined, { pop: true });
  });

  return {
    icon: Navigation,
    label: t(isRunning ? 'guidance.resume' : 'guidance.navigate'),
    onPress: start.run,
  };
}
