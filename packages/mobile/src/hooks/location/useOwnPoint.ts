// The phone's position when a screen comes into view. It reads one fix, and never prompts.
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import type { GeoPoint } from '../../helpers/geo';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { readOwnPoint } from '../../store/location/locationSlice';
import { selectIsGranted } from '../../store/permissions/permissionsSlice';

export function useOwnPoint(): GeoPoint | null {
  const dispatch = useAppDispatch();
  const navigation = use(NavigationContext);
  const isGranted = useAppSelector(state => selectIsGranted(state, 'location'));
  const [point, setPoint] = useState<GeoPoint | null>(null);

  useEffect(() => {
    async function readPoint(): Promise<void> {
      setPoint(await dispatch(readOwnPoint()));
    }
    readPoint();
    return navigation?.addListener('focus', readPoint);
  }, [dispatch, isGranted, navigation]);

  return point;
}
