// The Family tab: one circle's members, who are on the map only while they share.

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleIntroduction } from '../../components/circles/CircleIntroduction';
import { CircleView } from '../../components/circles/CircleView';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import type { TabRouteParams } from '../../navigation/routeParams';
import { useListCirclesQuery } from '../../services/api/generatedApi';
import { selectCurrentCircle } from '../../store/circles/circleSelectors';
import { circleSelected } from '../../store/circles/circlesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function FamilyScreen({
  route: { params },
}: BottomTabScreenProps<TabRouteParams, 'Family'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const circlesQuery = useListCirclesQuery();
  const circle = useAppSelector(selectCurrentCircle);

  useEffect(() => {
    if (params?.circleId) {
      dispatch(circleSelected(params.circleId));
    }
  }, [dispatch, params]);

  if (circle) {
    return <CircleView circle={circle} />;
  }
  return (
    <ScreenLayout title={t('common.tabs.family')}>
      <QueryState query={circlesQuery}>
        {() => <CircleIntroduction />}
      </QueryState>
    </ScreenLayout>
  );
}
