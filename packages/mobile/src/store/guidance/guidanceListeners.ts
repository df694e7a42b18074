// Starts the listeners of guidance.

import type { ListenerContext } from '../listenerContext';
import { startConditionListeners } from './conditionListeners';
import { startLifecycleListeners } from './lifecycleListeners';
import { startProgressListeners } from './progressListeners';
import { startReportAlertListeners } from './reportAlertListeners';
import { startSourceListeners } from './sourceListeners';
import { startSpeechListeners } from './speechListeners';
import { startTrafficSampleListeners } from './trafficSampleListeners';

export function startGuidanceListeners(context: ListenerContext): void {
  startLifecycleListeners(context);
  // Before progress, so that a new route's departure is spoken before its first prompt.
  startSpeechListeners(context);
  startProgressListeners(context);
  startSourceListeners(context);
  startConditionListeners(context);
  startReportAlertListeners(context);
  startTrafficSampleListeners(context);
}
