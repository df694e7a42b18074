// Suggests adding a phone number, which the circle's Call buttons and SOS texts need.

import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/session/useSession';
import { phoneSuggestionDismissed } from '../../store/circles/circlesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Notice } from '../common/Notice';
import { PhoneNumberSheet } from './PhoneNumberSheet';

export function PhoneSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile } = useSession();
  const isDismissed = useAppSelector(
    state => state.circles.isPhoneSuggestionDismissed
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (profile.phone !== null || isDismissed) {
    return null;
  }
  return (
    <>
      <Notice
        tone="accent"
        icon={Phone}
        message={t('circles.phoneSuggestion')}
        action={{
          label: t('circles.addPhone'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <PhoneNumberSheet
          onDecline={() => dispatch(phoneSuggestionDismissed())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
