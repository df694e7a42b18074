// The icons of outing kinds and travel modes.
import Bus from 'lucide-react-native/icons/bus-front';
import Car from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { OutingKind, TravelMode } from '../../services/api/generatedApi';
import type { IconGlyph } from '../common/Icon';

export const OUTING_KIND_ICONS: Record<OutingKind, IconGlyph> = {
  meetup: MapPin,
  convoy: Route,
};

export const TRAVEL_MODE_ICONS: Record<TravelMode, IconGlyph> = {
  drive: Car,
  transit: Bus,
  walk: Footprints,
};
