// Starts every listener module once the stored state has been read.
import { persistStore } from 'redux-persist';
import type { Unsubscribe } from '../services/device/types';
import { startBackgroundListeners } from './background/backgroundListeners';
import { startChatCacheListeners } from './chat/chatCacheListeners';
import { startMessageNotificationListeners } from './chat/messageNotifications';
import { startOfflineThreadListeners } from './chat/offlineThreadListeners';
import { startOutboxListeners } from './chat/outboxListeners';
import { startTypingListeners } from './chat/typingListeners';
import { startConnectionListeners } from './connection/connectionListeners';
import { startBreadcrumbListeners } from './crashReports/breadcrumbListeners';
import { startDepartureListeners } from './departures/departureListeners';
import { startDepartureNotificationListeners } from './departures/departureNotificationListeners';
import { startGuidanceListeners } from './guidance/guidanceListeners';
import { startLinkListeners } from './links/linkListeners';
import { createListenerContext } from './listenerContext';
import { startLocationListeners } from './location/locationListeners';
import { startNotificationListeners } from './notifications/notificationListeners';
import { startEstimateListeners } from './outings/estimateListeners';
import { startPermissionListeners } from './permissions/permissionListeners';
import { startPositionListeners } from './positions/positionListeners';
import { startPreferenceListeners } from './preferences/preferenceListeners';
import { startQueryListeners } from './queries/queryListeners';
import { startSessionListeners } from './session/sessionListeners';
import { startSettingsListeners } from './settings/settingsListeners';
import { startAudienceListeners } from './sharing/audienceListeners';
import { startFixUploadListeners } from './sharing/fixUploadListeners';
import { startShareExpiryListeners } from './sharing/shareExpiryListeners';
import { startSharingListeners } from './sharing/sharingListeners';
import { startSosAlertListeners } from './sos/sosAlertListeners';
import { startSosCacheListeners } from './sos/sosCacheListeners';
import { startSosReadinessListeners } from './sos/sosReadinessListeners';
import { startSosSendingListeners } from './sos/sosSendingListeners';
import { startStorageListeners } from './storage/storageListeners';
import { startTransitNotificationListeners } from './transit/transitNotificationListeners';
import { startTransitProgressListeners } from './transit/transitProgressListeners';
import { startTransitReportListeners } from './transit/transitReportListeners';
import type { AppStore, StoreServices } from './types';
import { startVoiceListeners } from './voice/voiceListeners';

const LISTENER_MODULES = [
  startAudienceListeners,
  startBackgroundListeners,
  startBreadcrumbListeners,
  startChatCacheListeners,
  startConnectionListeners,
  startDepartureListeners,
  startDepartureNotificationListeners,
  startEstimateListeners,
  startFixUploadListeners,
  startGuidanceListeners,
  startLinkListeners,
  startLocationListeners,
  startMessageNotificationListeners,
  startNotificationListeners,
  startOfflineThreadListeners,
  startOutboxListeners,
  startPermissionListeners,
  startPositionListeners,
  startQueryListeners,
  startSessionListeners,
  startSettingsListeners,
  startShareExpiryListeners,
  startSharingListeners,
  startSosAlertListeners,
  startSosCacheListeners,
  startSosReadinessListeners,
  startSosSendingListeners,
  startTransitNotificationListeners,
  startTransitProgressListeners,
  startTransitReportListeners,
  startTypingListeners,
  startVoiceListeners,
];

export function startListeners(
  store: AppStore,
  services: StoreServices
): Unsubscribe {
  const cleanups: Unsubscribe[] = [];
  const context = createListenerContext(store, services, cleanup =>
    cleanups.push(cleanup)
  );
  const persistor = persistStore(store, null, () => {
    startPreferenceListeners(context, persistor.flush);
    startStorageListeners(context, persistor.flush);
    LISTENER_MODULES.forEach(startModule => startModule(context));
  });
  return () => {
    persistor.pause();
    cleanups.forEach(cleanup => cleanup());
  };
}
