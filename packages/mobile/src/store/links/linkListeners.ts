// Receives the links that open the app.
import type { ListenerContext } from '../listenerContext';
import { linkReceived } from './linksSlice';

export function startLinkListeners({
  addCleanup,
  device,
  dispatch,
}: ListenerContext): void {
  addCleanup(device.links.watchLinks(url => dispatch(linkReceived(url))));
}
