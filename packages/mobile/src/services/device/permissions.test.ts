import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { createPermissions } from './permissions';

const { ANDROID, IOS } = PERMISSIONS;

function setNativeStatuses(statuses: Record<string, string>) {
  check.mockImplementation(
    async permission => statuses[permission] ?? 'granted'
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setNativeStatuses({});
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the native status %s to %s', async (nativeStatus, expected) => {
  check.mockResolvedValue(nativeStatus);

  expect(await createPermissions().checkPermission('location')).toBe(expected);
});

test('reports a refused notification prompt as denied', async () => {
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });

  expect(await createPermissions().requestPermission('notifications')).toBe(
    'denied'
  );
});

if (Platform.OS === 'ios') {
  test('the microphone also needs speech recognition', async () => {
    setNativeStatuses({ [IOS.SPEECH_RECOGNITION]: 'blocked' });

    expect(await createPermissions().checkPermission('microphone')).toBe(
      'denied'
    );
  });

  test('precise location is requestable with reduced accuracy', async () => {
    checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await createPermissions().checkPermission('preciseLocation')).toBe(
      'requestable'
    );
  });

  test('does not read the accuracy before location is granted', async () => {
    setNativeStatuses({ [IOS.LOCATION_WHEN_IN_USE]: 'denied' });

    await createPermissions().checkPermission('preciseLocation');

    expect(checkLocationAccuracy).not.toHaveBeenCalled();
  });

  test('requests foreground location before background location', async () => {
    await createPermissions().requestPermission('backgroundLocation');

    expect(request.mock.calls).toEqual([
      [IOS.LOCATION_WHEN_IN_USE],
      [IOS.LOCATION_ALWAYS],
    ]);
  });
}

if (Platform.OS === 'android') {
  test('requests coarse and fine location in one prompt', async () => {
    await createPermissions().requestPermission('location');

    expect(requestMultiple).toHaveBeenCalledWith([
      ANDROID.ACCESS_COARSE_LOCATION,
      ANDROID.ACCESS_FINE_LOCATION,
    ]);
  });

  test.each([
    ['location', 'granted'],
    ['preciseLocation', 'requestable'],
  ])('with approximate location, %s is %s', async (name, expected) => {
    setNativeStatuses({ [ANDROID.ACCESS_FINE_LOCATION]: 'denied' });

    expect(await createPermissions().checkPermission(name)).toBe(expected);
  });

  test.each([
    [28, 'unavailable', 'granted'],
    [29, 'denied', 'requestable'],
  ])(
    'on API %i, native background status %s is %s',
    async (apiLevel, nativeStatus, expected) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      setNativeStatuses({ [ANDROID.ACCESS_BACKGROUND_LOCATION]: nativeStatus });

      expect(
        await createPermissions().checkPermission('backgroundLocation')
      ).toBe(expected);
    }
  );

  test.each(['denied', 'granted'])(
    'after a permanent denial, native status %s is reported unchanged',
    async status => {
      const permissions = createPermissions();
      request.mockResolvedValueOnce('blocked');
      await permissions.requestPermission('microphone');

      setNativeStatuses({ [ANDROID.RECORD_AUDIO]: status });

      expect(await permissions.checkPermission('microphone')).toBe(status);
    }
  );
}
