// A red bar for each SOS that is active or unsent, which opens it.
import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { getDisplayName } from '../../helpers/users';
import { useSession } from '../../hooks/session/useSession';
import { useAppSelector } from '../../store/hooks';
import {
  selectActiveSosEvents,
  selectOwnActiveSos,
  selectUnsentSos,
} from '../../store/sos/sosSelectors';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SosBarProps {
  label: string;
  onPress(): void;
}

function SosBar({ label, onPress }: SosBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.bar}>
      <Icon glyph={Siren} color="onFill" />
      <AppText variant="button" color="onFill" style={styles.label}>
        {label}
      </AppText>
      <Icon glyph={ChevronRight} color="onFill" isMirrored />
    </Touchable>
  );
}

export function SosIndicator(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const displayedSosId = 'sosId' in params ? params.sosId : undefined;
  const { userId } = useSession();
  const unsentSos = useAppSelector(selectUnsentSos);
  const ownSos = useAppSelector(selectOwnActiveSos);
  const receivedSosEvents = useAppSelector(selectActiveSosEvents).filter(
    sos => sos.userId !== userId && sos.id !== displayedSosId
  );
  return (
    <>
      {(unsentSos || ownSos) && (
        <SosBar
          label={t(unsentSos ? 'sos.indicator.unsent' : 'sos.indicator.own')}
          onPress={() => navigation.navigate('Sos')}
        />
      )}
      {receivedSosEvents.map(({ id, user }) => (
        <SosBar
          key={id}
          label={t('sos.alert.title', { name: getDisplayName(user, t) })}
          onPress={() => navigation.navigate('SosAlert', { sosId: id })}
        />
      ))}
    </>
  );
}

const createStyles = defineStyles(palette => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: palette.dangerFill,
  },
  label: { flex: 1 },
}));
