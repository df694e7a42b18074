// What the dev panel and the e2e tests change on every map of the page.

import type { Locale } from '../../../src/config/locales';
import { ObservableValue } from '../../fakes/ObservableValue';

export const mapSettings = {
  /** Without a GPU the base map is the costly part, so e2e tests draw it only for screenshots. */
  isBaseMapVisible: new ObservableValue(
    !new URLSearchParams(location.search).has('hideBaseMap')
  ),
  hasLoadFailed: new ObservableValue(false),
  locale: new ObservableValue<Locale>('en'),
};
