// The sessionStorage key of the simulated phone's state. Each browser tab is one phone.

export const DEVICE_STATE_KEY = 'sawa.deviceState';
