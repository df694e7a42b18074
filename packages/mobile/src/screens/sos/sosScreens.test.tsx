// The SOS screens, as a sender and a recipient use them.
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildCircle, buildCircleMember } from '../../../dev/factories/circles';
import {
  buildReceivedSos,
  buildSentSos,
  SOS_CHANGED_EVENT,
} from '../../../dev/factories/sos';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { OTHER_USER } from '../../../dev/factories/users';
import { acceptSosRequests } from '../../../dev/testing/acceptSosRequests';
import { installBackButton } from '../../../dev/testing/backButton';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { AppOptions } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import { SECOND_MS } from '../../config/time';
import { isolateLeftToRightText } from '../../helpers/formatting/bidirectionalText';
import type {
  SosDeliveryCheckResultResponse,
  SosResponse,
} from '../../services/api/generatedApi';
import { SosAlertScreen } from './SosAlertScreen';
import { SosDeliveryCheckScreen } from './SosDeliveryCheckScreen';
import { SosScreen } from './SosScreen';

const MEMBER = { ...OTHER_USER, phone: '+21620123456' };
const CIRCLE = buildCircle({
  members: [buildCircleMember(), buildCircleMember({ user: MEMBER })],
});

describe('SosScreen', () => {
  function renderSosScreen({ responses, ...options }: AppOptions = {}) {
    return renderScreen(SosScreen, {
      responses: { listCircles: [CIRCLE], ...responses },
      ...options,
    });
  }

  function activateSosButton(app: TestApp, eventName = 'accessibilityTap') {
    return app.runAndWait(() =>
      fireEvent(screen.getByRole('button', { name: 'Send SOS' }), eventName)
    );
  }

  test('lists the recipients before the hold', async () => {
    await renderSosScreen();

    expect(screen.getByText('Karim')).toBeVisible();
  });

  test('offers only the emergency call without a circle', async () => {
    await renderSosScreen({ responses: { listCircles: [] } });

    expect(screen.queryByRole('button', { name: 'Send SOS' })).toBeNull();
    expect(
      screen.getByRole('button', { name: /emergency number/ })
    ).toBeVisible();
  });

  test.each([
    ['GB', '999'],
    ['US', '911'],
    ['TN', '197'],
    ['FR', '112'],
  ])(
    'calls the emergency number of %s',
    async (countryCode, expectedNumber) => {
      const app = await renderSosScreen({
        device: { deviceInfo: { countryCode } },
      });

      await pressControl(app, /emergency number/);

      expect(app.device.links.dialedNumbers).toEqual([expectedNumber]);
    }
  );

  test('shows the emergency number on a device that cannot call', async () => {
    const app = await renderSosScreen();
    app.device.links.hasTelephony = false;

    await pressControl(app, /emergency number/);

    expect(screen.getByText(isolateLeftToRightText('999'))).toBeOnTheScreen();
  });

  test('drafts an SMS with the location to the circle, offline too', async () => {
    const app = await renderSosScreen();
    await app.restartApp({ isOnline: false });

    await pressControl(app, 'Text family');

    expect(app.device.links.smsDrafts).toEqual([
      {
        phoneNumbers: [MEMBER.phone],
        body: expect.stringMatching(/\n36\.00000, 10\.00000$/),
      },
    ]);
  });

  test.each(['accessibilityTap', 'accessibilityAction'])(
    'starts the countdown on a screen reader’s %s',
    async eventName => {
      const app = await renderSosScreen();

      await activateSosButton(app, eventName);

      expect(screen.getByText('Your SOS is about to be sent')).toBeVisible();
    }
  );

  test('ignores Back during the countdown', async () => {
    const pressBack = installBackButton();
    const leaveScreen = jest.fn();
    BackHandler.addEventListener('hardwareBackPress', leaveScreen);
    const app = await renderSosScreen();
    await activateSosButton(app);

    await pressBack(app);

    expect(leaveScreen).not.toHaveBeenCalled();
  });

  test('shows each member’s delivery once the SOS is sent', async () => {
    const app = await renderSosScreen();
    acceptSosRequests(app);

    await activateSosButton(app);
    await app.advanceTime(5 * SECOND_MS);

    expect(screen.getByText('Not delivered')).toBeVisible();
  });

  test('shows why the server refused the SOS', async () => {
    const app = await renderSosScreen();
    app.http.refuseRequests('startSos', 409, 'no_sos_recipients');

    await activateSosButton(app);
    await app.advanceTime(5 * SECOND_MS);

    expect(screen.getByText('Not sent yet')).toBeVisible();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Nobody else is in your circle yet.'
    );
  });

  test('calls a recipient', async () => {
    const sos = buildSentSos({
      recipients: [{ user: MEMBER, status: 'delivered' }],
    });
    const app = await renderSosScreen({ responses: { listSosEvents: [sos] } });

    await pressControl(app, 'Call Karim');

    expect(app.device.links.dialedNumbers).toEqual([MEMBER.phone]);
  });

  test('offers a new SOS once the share has expired', async () => {
    const sos = buildSentSos({ shareEndsAt: buildTimestamp(-1) });

    await renderSosScreen({ responses: { listSosEvents: [sos] } });

    expect(
      screen.getByRole('button', { name: 'Send a new SOS' })
    ).toBeVisible();
  });

  test('ends an SOS after an offline restart', async () => {
    const app = await renderSosScreen({
      responses: { listSosEvents: [buildSentSos()] },
    });
    await app.restartApp({ isOnline: false });

    await pressControl(app, 'I’m safe');
    await pressControl(app, 'End SOS');
    await app.setOnline(true);
    await app.advanceTime(5 * SECOND_MS);

    expect(app.http.listRequests('endSos')).toMatchObject([
      { path: '/sos/sos-1/end', body: { state: 'resolved' } },
    ]);
  });

  test('does not restore an SOS that a parent has ended', async () => {
    const app = await renderSosScreen({
      responses: { listSosEvents: [buildSentSos()] },
    });
    app.http.seedResponses({
      listSosEvents: [buildSentSos({ state: 'resolved' })],
    });
    await app.sendEvents(SOS_CHANGED_EVENT);

    await app.restartApp({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Send SOS' })).toBeVisible();
  });

  test('says that an end made offline has not reached the family', async () => {
    const app = await renderSosScreen({
      responses: { listSosEvents: [buildSentSos()] },
    });
    await app.setOnline(false);

    await pressControl(app, 'I’m safe');
    await pressControl(app, 'End SOS');

    expect(screen.getByText(/hasn’t been told/)).toBeVisible();
  });
});

describe('SosAlertScreen', () => {
  function renderAlert(overrides: Partial<SosResponse>, options?: AppOptions) {
    const responses = { listSosEvents: [buildReceivedSos(overrides)] };
    return renderScreen(SosAlertScreen, {
      params: { sosId: 'sos-1' },
      responses,
      ...options,
    });
  }

  test('says that the location is unavailable', async () => {
    await renderAlert({
      lat: null,
      lng: null,
      accuracyM: null,
      locatedAt: null,
    });

    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  });

  test('gives the age of the last fix after the share has expired', async () => {
    await renderAlert({
      shareEndsAt: buildTimestamp(-120),
      locatedAt: buildTimestamp(-120),
    });

    expect(screen.getByText(/2 h ago/)).toBeOnTheScreen();
  });

  test('shows a failed acknowledgement', async () => {
    const app = await renderAlert({});
    app.http.refuseRequests('acknowledgeSos', 404, 'not_found');

    await pressControl(app, 'Acknowledge');

    expect(screen.getByRole('alert')).toBeVisible();
  });

  test('offers no End SOS to a member who cannot end it', async () => {
    await renderAlert({ canEnd: false });

    expect(screen.queryByRole('button', { name: 'End SOS' })).toBeNull();
  });

  test.each<[Partial<SosResponse>, string]>([
    [{ state: 'resolved' }, 'Karim is safe'],
    [{ state: 'cancelled' }, 'Karim cancelled the SOS'],
    [
      { state: 'resolved', isEndedByParent: true },
      'A parent ended the SOS from Karim',
    ],
  ])('words the outcome %j', async (outcome, expectedTitle) => {
    await renderAlert(outcome);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('offers a retry, not an outcome, when the SOS cannot be loaded', async () => {
    const app = await renderAlert({}, { device: { isOnline: false } });

    await app.advanceTime(5 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

describe('SosDeliveryCheckScreen', () => {
  function renderResult(result: Omit<SosDeliveryCheckResultResponse, 'user'>) {
    const check = {
      id: 'check-1',
      createdAt: buildTimestamp(-30),
      results: [{ user: MEMBER, ...result }],
    };
    return renderScreen(SosDeliveryCheckScreen, {
      responses: { listCircles: [CIRCLE], getLatestSosDeliveryCheck: check },
    });
  }

  test('shows the delay of a phone that received the test late', async () => {
    await renderResult({
      readiness: 'ready',
      deliveredAt: buildTimestamp(-18),
    });

    expect(screen.getByText('Received 12 min late')).toBeVisible();
  });

  test('opens the system setting for quiet mode', async () => {
    const app = await renderResult({ readiness: null, deliveredAt: null });

    await pressControl(app, /quiet mode/i);

    expect(app.device.localNotifications.quietModeSettingsOpenCount).toBe(1);
  });

  test('offers to stay reachable on Android only', async () => {
    await renderResult({ readiness: null, deliveredAt: null });

    expect(screen.queryAllByText('Stay reachable for SOS')).toHaveLength(
      Platform.OS === 'android' ? 1 : 0
    );
  });
});
