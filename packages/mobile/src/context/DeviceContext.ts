// Gives components the device services that the entry point injected.
import { createContext, use } from 'react';
import type { DeviceServices } from '../services/device/types';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (device === null) {
    throw new Error('useDevice requires a DeviceContext provider.');
  }
  return device;
}
