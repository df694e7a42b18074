// The types of the store, and the services that thunks and listeners receive.
import type {
  EnhancedStore,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { DeviceServices } from '../services/device/types';
import type { PushService } from '../services/push/pushService';
import type { RealtimeClient } from '../services/realtime/RealtimeClient';
import type { createRootReducer } from './rootReducer';

export interface StoreServices {
  device: DeviceServices;
  httpClient: AxiosInstance;
  push: PushService;
  realtime: RealtimeClient;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreServices,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };
