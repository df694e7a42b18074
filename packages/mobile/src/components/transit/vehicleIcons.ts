// The icon of each type of vehicle.

import Bus from 'lucide-react-native/icons/bus';
import CableCar from 'lucide-react-native/icons/cable-car';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { VehicleType } from '../../services/api/generatedApi';
import type { IconGlyph } from '../common/Icon';

export const VEHICLE_ICONS: Record<VehicleType, IconGlyph> = {
  bus: Bus,
  tram: TramFront,
  metro: TrainFrontTunnel,
  train: TrainFront,
  ferry: Ship,
  cable_car: CableCar,
};
