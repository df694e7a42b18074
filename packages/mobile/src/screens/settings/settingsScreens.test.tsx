import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildApproval,
  buildCircle,
  buildCircleMember,
  CHILD_USER,
} from '../../../dev/factories/circles';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { buildProfile, OTHER_USER } from '../../../dev/factories/users';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { typeText } from '../../../dev/testing/typeText';
import { selectSessionPhase } from '../../store/session/sessionSelectors';
import { darkPalette } from '../../theme/palettes';
import { AccountSettingsScreen } from './AccountSettingsScreen';
import { CreditsScreen } from './CreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { PermissionsScreen } from './PermissionsScreen';

describe('AccountSettingsScreen', () => {
  test('saves who can invite the user', async () => {
    const app = await renderScreen(AccountSettingsScreen);

    await pressControl(app, /Who can invite me/);
    await pressControl(app, 'Circle only', 'radio');

    expect(app.http.listRequests('updateSettings')).toMatchObject([
      { body: { invitePolicy: 'circle' } },
    ]);
  });

  test('switches email notifications off', async () => {
    const app = await renderScreen(AccountSettingsScreen);
    const emailSwitch = screen.getByLabelText('Email notifications');

    await app.runAndWait(() => fireEvent(emailSwitch, 'valueChange', false));

    expect(app.http.listRequests('updateSettings')).toMatchObject([
      { body: { emailNotifications: false } },
    ]);
  });

  test('keeps the dark appearance after a restart', async () => {
    const app = await renderScreen(AccountSettingsScreen);
    await pressControl(app, /Appearance/);
    await pressControl(app, 'Dark', 'radio');

    await app.restartApp();

    expect(screen.getByText('Settings')).toHaveStyle({
      color: darkPalette.text,
    });
  });

  test("returns to the phone's language", async () => {
    const app = await renderScreen(AccountSettingsScreen, { locale: 'fr' });
    await pressControl(app, /Langue/);
    await pressControl(app, 'English', 'radio');

    await pressControl(app, /Language/);
    await pressControl(app, 'Same as phone', 'radio');

    expect(screen.getByText('Réglages')).toBeVisible();
  });

  test('offers a child no account deletion', async () => {
    await renderScreen(AccountSettingsScreen, {
      profile: buildProfile({ role: 'child', email: null }),
    });

    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
  });
});

describe('EditProfileScreen', () => {
  test('saves a new name', async () => {
    const app = await renderScreen(EditProfileScreen, {
      responses: { updateProfile: buildProfile({ displayName: 'Mira' }) },
    });

    await typeText(app, 'Your name', 'Mira');
    await pressControl(app, 'Save');

    expect(app.http.listRequests('updateProfile')).toMatchObject([
      { body: { displayName: 'Mira' } },
    ]);
  });

  test('goes back after saving', async () => {
    const app = await renderScreen(EditProfileScreen, {
      responses: { updateProfile: buildProfile({ displayName: 'Mira' }) },
    });

    await typeText(app, 'Your name', 'Mira');
    await pressControl(app, 'Save');

    expect(app.navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
  });
});

describe('DevicesScreen', () => {
  function renderDevices() {
    const lastUsedAt = buildTimestamp();
    const listSessions = [
      { id: 'session-1', deviceName: 'Pixel', isCurrent: true, lastUsedAt },
      { id: 'session-2', deviceName: 'iPhone', isCurrent: false, lastUsedAt },
    ];
    return renderScreen(DevicesScreen, { responses: { listSessions } });
  }

  test('signs another phone out', async () => {
    const app = await renderDevices();

    await pressControl(app, /iPhone/);
    await pressControl(app, 'Sign it out');

    expect(app.http.listRequests('revokeSession')).toMatchObject([
      { path: '/sessions/session-2' },
    ]);
  });

  test('offers no action for this phone', async () => {
    await renderDevices();

    expect(screen.queryByRole('button', { name: /Pixel/ })).toBeNull();
  });
});

describe('PermissionsScreen', () => {
  test('asks for a permission that is undecided', async () => {
    const app = await renderScreen(PermissionsScreen, {
      device: { permissions: { microphone: 'requestable' } },
    });

    await pressControl(app, /Microphone/);

    expect(app.device.permissions.promptedNames).toEqual(['microphone']);
  });

  test("opens the phone's settings for a denied permission", async () => {
    const app = await renderScreen(PermissionsScreen, {
      device: { permissions: { microphone: 'denied' } },
    });

    await pressControl(app, /Microphone/);

    expect(app.device.permissions.settingsOpenCount).toBe(1);
  });
});

describe('CreditsScreen', () => {
  test("links to OpenStreetMap's licence", async () => {
    const app = await renderScreen(CreditsScreen);

    await pressControl(app, /OpenStreetMap contributors/, 'link');

    expect(app.device.links.webPageUrls).toEqual([
      'https://www.openstreetmap.org/copyright',
    ]);
  });

  test("names the timetable's publisher", async () => {
    await renderScreen(CreditsScreen);

    expect(screen.getByText('Belrive Buses')).toBeVisible();
  });
});

describe('DeleteAccountScreen', () => {
  const LABELS = {
    en: { field: /to confirm/, button: 'Delete my account' },
    fr: { field: /pour confirmer/, button: 'Supprimer mon compte' },
    ar: { field: /للتأكيد/, button: 'حذف حسابي' },
  };

  async function submitWord(app, word = 'DELETE', locale = 'en') {
    await typeText(app, LABELS[locale].field, word);
    await pressControl(app, LABELS[locale].button);
  }

  test.each([
    ['en', 'Delete '],
    ['fr', 'supprimer'],
    ['ar', '\u200fحَذْف'],
  ])('accepts the word in %s typed as "%s"', async (locale, word) => {
    const app = await renderScreen(DeleteAccountScreen, { locale });

    await submitWord(app, word, locale);

    expect(app.http.listRequests('deleteAccount')).toHaveLength(1);
  });

  test.each(['', 'DELET', 'do not delete'])('refuses "%s"', async word => {
    const app = await renderScreen(DeleteAccountScreen);

    await submitWord(app, word);

    expect(app.http.listRequests('deleteAccount')).toEqual([]);
  });

  test('confirms a deletion whose socket closes before the response', async () => {
    const app = await renderScreen(DeleteAccountScreen);
    app.http.seedResponses({
      deleteAccount: () => app.socket.closeConnections(4401),
    });

    await submitWord(app);

    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  test('keeps the session and says why when offline', async () => {
    const app = await renderScreen(DeleteAccountScreen);
    await app.setOnline(false);

    await submitWord(app);
    await app.advanceTime(5000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Sawa/);
    expect(selectSessionPhase(app.store.getState())).toBe('active');
  });

  test('lists a child who still waits for approval instead of the field', async () => {
    await renderScreen(DeleteAccountScreen, {
      responses: { listApprovals: [buildApproval()] },
    });

    expect(screen.getByRole('button', { name: 'Decline' })).toBeVisible();
    expect(screen.queryByLabelText(LABELS.en.field)).toBeNull();
  });

  test("does not wait for another parent's child", async () => {
    const members = [
      buildCircleMember(),
      buildCircleMember({
        user: CHILD_USER,
        role: 'child',
        parentId: OTHER_USER.id,
      }),
    ];
    await renderScreen(DeleteAccountScreen, {
      responses: { listCircles: [buildCircle({ members })] },
    });

    expect(screen.getByLabelText(LABELS.en.field)).toBeVisible();
  });
});
