import { Linking, Platform } from 'react-native';
import { links } from './links';

function watchLinksFromLaunch(initialUrl: string) {
  const urls = [];
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  links.watchLinks(url => urls.push(url));
  const [, emitLink] = Linking.addEventListener.mock.lastCall;
  return { urls, emitLink };
}

test('dials a number without its formatting', async () => {
  await links.openDialer('+44 (7700) 900-123');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+447700900123');
});

test('opens a web page in the browser', async () => {
  await links.openWebPage('https://example.com');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com');
});

test('rejects on a device that cannot call', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(links.openDialer('112')).rejects.toThrow();
});

test('composes an SMS to several recipients with an encoded body', async () => {
  await links.openSmsComposer(['+111', '+222'], 'Help & call');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      android: 'sms:+111,+222?body=Help%20%26%20call',
      ios: 'sms:/open?addresses=+111,+222&body=Help%20%26%20call',
    })
  );
});

test('reports the launch link and then a later one', async () => {
  const { urls, emitLink } = watchLinksFromLaunch('sawa://first');
  await Promise.resolve();

  emitLink({ url: 'sawa://second' });

  expect(urls).toEqual(['sawa://first', 'sawa://second']);
});

test('reports the launch link once when it is also an event', async () => {
  const { urls, emitLink } = watchLinksFromLaunch('sawa://first');

  emitLink({ url: 'sawa://first' });
  await Promise.resolve();

  expect(urls).toEqual(['sawa://first']);
});
