// Leads back to the Navigation screen, for as long as guidance runs.

import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectGuidedTrip,
  selectIsGuiding,
} from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { IndicatorBar } from '../common/IndicatorBar';

export function GuidanceIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useAppSelector(selectGuidedTrip);
  const isGuiding = useAppSelector(selectIsGuiding);

  if (!trip || !isGuiding) {
    return null;
  }

  return (
    <IndicatorBar
      icon={Navigation}
      title={t('guidance.navigatingTo', { name: trip.destinationName })}
      detail={t('guidance.resume')}
      onPress={() => navigation.navigate('Guidance')}
    />
  );
}
