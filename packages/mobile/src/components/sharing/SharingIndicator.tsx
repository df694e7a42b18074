// Says who sees the user's location and until when, for as long as a share is open.
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeAudience,
  describeShareEnd,
} from '../../helpers/sharing/shareSummary';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsSharingPaused,
  selectOpenShares,
} from '../../store/sharing/sharingSelectors';
import { IndicatorBar } from '../common/IndicatorBar';

export function SharingIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const shares = useAppSelector(selectOpenShares);
  const isPaused = useAppSelector(selectIsSharingPaused);
  if (shares.length === 0) {
    return null;
  }
  return (
    <IndicatorBar
      icon={Eye}
      title={describeAudience(shares, t, formatters)}
      detail={
        isPaused ? t('sharing.paused') : describeShareEnd(shares, t, formatters)
      }
      onPress={() =>
        navigation.navigate('ActiveShares', undefined, { pop: true })
      }
    />
  );
}
