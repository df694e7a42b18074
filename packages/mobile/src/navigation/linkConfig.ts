// The screen that each `sawa://` link opens.
import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { LINK_PREFIX } from '../config/links';
import type { RootRouteParams } from './routeParams';

const LINK_CONFIG: LinkingOptions<RootRouteParams>['config'] = {
  screens: {
    ActiveShares: 'shares',
    Approvals: 'approvals',
    Contacts: 'contacts',
    EnterCode: 'invite/:code',
    Guidance: 'guidance',
    Outing: 'outings/:outingId',
    Sos: 'sos',
    SosAlert: 'sos/:sosId',
    SosDeliveryCheck: 'sos-delivery-check',
    Tabs: {
      screens: {
        Errands: 'errands',
        Family: 'family/:circleId?',
        Home: 'home',
      },
    },
    TransitTrip: 'transit',
    Thread: 'chats/:conversationId([\\w-]+)',
  },
};

/** Returns undefined for a link that names no screen. */
export function parseLink(url: string): NavigationAction | undefined {
  const state = getStateFromPath(url.slice(LINK_PREFIX.length), LINK_CONFIG);
  return state && getActionFromState(state);
}
