// Outgoing calls, SMS and web pages, and incoming `sawa://` links.

import { Linking, Platform } from 'react-native';
import type { Links } from './types';

function stripPhoneFormatting(phoneNumber: string): string {
  return phoneNumber.replace(/[^+\d]/g, '');
}

export const links: Links = {
  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${stripPhoneFormatting(phoneNumber)}`);
  },

  async openSmsComposer(phoneNumbers, body) {
    const recipients = phoneNumbers.map(stripPhoneFormatting).join(',');
    const encodedBody = encodeURIComponent(body);
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `sms:/open?addresses=${recipients}&body=${encodedBody}`
        : `sms:${recipients}?body=${encodedBody}`
    );
  },

  async openWebPage(url) {
    await Linking.openURL(url);
  },

  watchLinks(listener) {
    // After a headless start on Android, the launch link also arrives as an event.
    let isInitialLinkPending = true;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      isInitialLinkPending = false;
      listener(url);
    });
    Linking.getInitialURL().then(url => {
      if (url && isInitialLinkPending) {
        listener(url);
      }
    });
    return () => {
      isInitialLinkPending = false;
      subscription.remove();
    };
  },
};
