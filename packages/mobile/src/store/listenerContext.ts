// What a listener module uses to react to actions, server events and state.
import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import type { ServerEvent } from '../services/api/generatedApi';
import type { Unsubscribe } from '../services/device/types';
import type { AppDispatch, AppStore, RootState, StoreServices } from './types';

/** Errors thrown by an effect, synchronous or not, go to the crash reporter. */
export interface ListenerContext extends StoreServices {
  dispatch: AppDispatch;
  getState(): RootState;
  /** Runs `effect` after the reducers have handled a matching action. */
  onAction<Action extends UnknownAction>(
    isMatch: (action: unknown) => action is Action,
    effect: (action: Action) => unknown
  ): void;
  onServerEvent<Type extends ServerEvent['type']>(
    type: Type,
    effect: (event: Extract<ServerEvent, { type: Type }>) => unknown
  ): void;
  /** Runs `effect` now, then whenever the selected value changes identity. */
  watchState<Value>(
    select: (state: RootState) => Value,
    effect: (value: Value) => unknown
  ): void;
  /** Runs `effect` every `intervalMs` for as long as `select` holds. */
  repeatWhile(
    select: (state: RootState) => boolean,
    intervalMs: number,
    effect: () => unknown
  ): void;
  /** Registers what the application's `dispose` must call. */
  addCleanup(cleanup: Unsubscribe): void;
}

export function createListenerContext(
  store: AppStore,
  services: StoreServices,
  addCleanup: (cleanup: Unsubscribe) => void
): ListenerContext {
  async function runEffect(effect: () => unknown): Promise<void> {
    try {
      await effect();
    } catch (error) {
      services.device.crashReporter.recordError(error as Error);
    }
  }

  const actionEffects: ((action: UnknownAction) => void)[] = [];
  const actionListener = addListener({
    predicate: () => true,
    effect: action => actionEffects.forEach(effect => effect(action)),
  });
  addCleanup(store.dispatch(actionListener) as unknown as Unsubscribe);

  const context: ListenerContext = {
    ...services,
    dispatch: store.dispatch,
    getState: store.getState,
    addCleanup,
    onAction(isMatch, effect) {
      actionEffects.push(action => {
        if (isMatch(action)) {
          runEffect(() => effect(action));
        }
      });
    },
    onServerEvent(type, effect) {
      addCleanup(
        services.realtime.watchEvents(event => {
          if (event.type === type) {
            runEffect(() => effect(event as Parameters<typeof effect>[0]));
          }
        })
      );
    },
    watchState(select, effect) {
      let lastValue = select(store.getState());
      actionEffects.push(() => {
        const value = select(store.getState());
        if (value !== lastValue) {
          lastValue = value;
          runEffect(() => effect(value));
        }
      });
      runEffect(() => effect(lastValue));
    },
    repeatWhile(select, intervalMs, effect) {
      let timer: ReturnType<typeof setInterval> | undefined;
      context.watchState(select, isRepeating => {
        clearInterval(timer);
        if (isRepeating) {
          timer = setInterval(() => runEffect(effect), intervalMs);
        }
      });
      addCleanup(() => clearInterval(timer));
    },
  };
  return context;
}
