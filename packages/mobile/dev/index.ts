// The dev entry. One bundle serves two pages: the dev panel, and the phone that it frames.

import './preview/linkAssetRegistry';
import { startPanel } from './panel/startPanel';
import { startPhone } from './preview/startPhone';

const rootElement = document.getElementById('root') as HTMLElement;

if (rootElement.dataset.page === 'panel') {
  startPanel(rootElement);
} else {
  startPhone(rootElement);
}
