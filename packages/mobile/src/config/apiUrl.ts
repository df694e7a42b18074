// The address of the API: SAWA_API_URL at build time or, in a debug build, the host that serves the bundle.

import { NativeModules } from 'react-native';

declare const process: { env: { SAWA_API_URL?: string } };

const DEVELOPMENT_API_PORT = 8000;

export function resolveApiUrl(
  configuredUrl: string | undefined,
  isDebugBuild: boolean
): string {
  if (!isDebugBuild && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      'A release build requires SAWA_API_URL to start with https://.'
    );
  }
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const bundleUrl: string | null =
    NativeModules.SourceCode.getConstants().scriptURL;
  const metroHost = bundleUrl?.startsWith('http')
    ? new URL(bundleUrl).hostname
    : 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}

export const API_URL = resolveApiUrl(process.env.SAWA_API_URL, __DEV__);
