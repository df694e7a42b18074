// Navigates to the sender of an SOS: on foot when they are near, and otherwise by car.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeDistanceMeters,
  extractPoint,
  type GeoPoint,
} from '../../helpers/geo';
import { getDisplayName } from '../../helpers/users';
import { useNavigateAction } from '../../hooks/guidance/useNavigateAction';
import type { SosResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/location/locationSlice';
import { Button, type ButtonProps } from '../common/Button';

interface SosNavigateButtonProps extends Pick<ButtonProps, 'style'> {
  sos: SosResponse;
  location: GeoPoint;
}

const MAX_WALK_METERS = 400;

export function SosNavigateButton({
  sos,
  location,
  style,
}: SosNavigateButtonProps): ReactElement {
  const { t } = useTranslation();
  const fix = useAppSelector(selectOwnFix);
  const isNear =
    fix !== null && computeDistanceMeters(fix, location) <= MAX_WALK_METERS;
  const action = useNavigateAction({
    source: { type: 'sos', id: sos.id },
    destination: extractPoint(location),
    destinationName: getDisplayName(sos.user, t),
    travelMode: isNear ? 'walk' : 'drive',
  });

  return <Button {...action} variant="secondary" style={style} />;
}
