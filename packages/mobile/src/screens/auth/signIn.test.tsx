import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/factories/users';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { typeText } from '../../../dev/testing/typeText';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

describe('the email address', () => {
  test('without a domain shows an error and sends nothing', async () => {
    const app = await renderScreen(SignInScreen, { profile: null });
    await typeText(app, 'Email address', 'amira');

    await pressControl(app, 'Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter an address like/
    );
    expect(app.http.listRequests('requestSignInCode')).toEqual([]);
  });

  test('past the rate limit says when to try again', async () => {
    const app = await renderScreen(SignInScreen, { profile: null });
    app.http.refuseRequests('requestSignInCode', 429, 'rate_limited', {
      retryAfterSeconds: 600,
    });
    await typeText(app, 'Email address', 'amira@example.com');

    await pressControl(app, 'Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Too many tries. Try again in 10 min.'
    );
  });
});

describe('the code', () => {
  const options = {
    profile: null,
    params: { email: 'amira@example.com', challengeId: 'challenge-1' },
  };

  test('stores the token when it is right', async () => {
    const responses = {
      signInWithEmail: { token: 'new-token', profile: buildProfile() },
    };
    const app = await renderScreen(SignInCodeScreen, { ...options, responses });
    await typeText(app, '6-digit code', '123456');

    await pressControl(app, 'Continue');

    expect(await app.device.tokenStorage.readToken()).toBe('new-token');
  });

  test('stays in the field, with the reason, when it is wrong', async () => {
    const app = await renderScreen(SignInCodeScreen, options);
    app.http.refuseRequests('signInWithEmail', 400, 'invalid_code');
    await typeText(app, '6-digit code', '123456');

    await pressControl(app, 'Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /That code isn’t right/
    );
    expect(screen.getByDisplayValue('123456')).toBeOnTheScreen();
  });
});

describe('Profile setup', () => {
  const renderProfileSetup = () =>
    renderScreen(ProfileSetupScreen, {
      profile: buildProfile({ displayName: null }),
    });

  test.each([
    ['blank', '  ', /Enter the name/],
    ['41-character', 'a'.repeat(41), /at most 40/],
  ])('refuses a %s name', async (_description, name, expectedMessage) => {
    const app = await renderProfileSetup();
    await typeText(app, 'Your name', name);

    await pressControl(app, 'Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test("sends the phone's country with a local number", async () => {
    const app = await renderProfileSetup();
    await typeText(app, 'Your name', 'Amira');
    await typeText(app, 'Phone (optional)', '20 123 456');

    await pressControl(app, 'Continue');

    expect(app.http.listRequests('updateProfile')[0].body).toEqual({
      displayName: 'Amira',
      phone: '20 123 456',
      countryCode: app.device.deviceInfo.countryCode,
    });
  });
});
