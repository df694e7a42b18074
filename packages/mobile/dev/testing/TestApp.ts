// The real store and services on a fake phone, against the in-memory servers.

import type { UnknownAction } from '@reduxjs/toolkit';
import { act } from '@testing-library/react-native';
import { createApplication, type Application } from '../../src/application';
import type { ServerEvent } from '../../src/services/api/generatedApi';
import type { AppStore, AppThunk } from '../../src/store/types';
import {
  createFakeDevice,
  readDeviceState,
  type FakeDevice,
  type FakeDeviceState,
} from '../fakes/fakeDevice';
import { FakePushService } from '../fakes/FakePushService';
import type { FakeHttpServer } from '../servers/FakeHttpServer';
import type { FakeSocketServer } from '../servers/FakeSocketServer';
import { advanceTimers } from './fakeTime';
import { routeRequestsTo, TEST_API_URL } from './httpTransport';

export class TestApp {
  application!: Application;
  device!: FakeDevice;
  push!: FakePushService;
  private unmountViews?: () => void;

  constructor(
    readonly http: FakeHttpServer,
    readonly socket: FakeSocketServer,
    /** Renders the views of each launch, and returns the function that unmounts them. */
    private readonly mountViews?: (application: Application) => () => void
  ) {}

  get store(): AppStore {
    return this.application.store;
  }

  async launchApp(deviceState: FakeDeviceState): Promise<void> {
    const device = createFakeDevice(this.socket.openSocket, deviceState);
    this.device = device;
    this.push = new FakePushService();
    routeRequestsTo(this.http, () => device.connectivity.isOnline);
    this.application = createApplication({
      apiUrl: TEST_API_URL,
      device,
      createPushService: this.push.attachSocket,
    });
    await this.waitForIdle();
    this.unmountViews = this.mountViews?.(this.application);
    await this.waitForIdle();
  }

  stopApp(): void {
    this.unmountViews?.();
    this.application.dispose();
    // The pending retries of a stopped app must not reach the server.
    this.device.connectivity.setOnline(false);
  }

  /** Replaces `store`, `device` and `push`. What the phone has stored remains. */
  async restartApp(stateOverrides: FakeDeviceState = {}): Promise<void> {
    await this.waitForIdle();
    const deviceState = readDeviceState(this.device);
    this.stopApp();
    await this.launchApp({ ...deviceState, ...stateOverrides });
  }

  /** Runs `trigger`, such as a call on a fake, and waits for its effects. */
  async runAndWait(trigger: () => unknown): Promise<void> {
    act(() => {
      trigger();
    });
    await this.waitForIdle();
  }

  dispatch(action: UnknownAction | AppThunk<unknown>): Promise<void> {
    return this.runAndWait(() => this.store.dispatch(action));
  }

  sendEvents(...events: ServerEvent[]): Promise<void> {
    return this.runAndWait(() => this.socket.sendEvents(...events));
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.runAndWait(() => this.device.connectivity.setOnline(isOnline));
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.runAndWait(() =>
      this.device.appLifecycle.setForeground(isForeground)
    );
  }

  async advanceTime(durationMs: number): Promise<void> {
    await advanceTimers(durationMs);
    await this.waitForIdle();
  }

  /** Waits for every request, render and storage write that needs no time to pass. */
  async waitForIdle(): Promise<void> {
    let previousState: unknown;
    do {
      previousState = this.store.getState();
      await advanceTimers(0);
    } while (this.store.getState() !== previousState);
  }
}
