// Another member of a circle, with Call and Message. For an adult, the name opens a menu.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayName } from '../../helpers/users';
import { useSession } from '../../hooks/session/useSession';
import type {
  CircleMemberResponse,
  CircleResponse,
  VisibleShareResponse,
} from '../../services/api/generatedApi';
import { sizes, spacing } from '../../theme/tokens';
import { DirectChatButton } from '../chat/DirectChatButton';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CallButton } from '../contacts/CallButton';
import { MemberActionSheet } from './MemberActionSheet';
import { MemberShareStatus } from './MemberShareStatus';

interface MemberRowProps {
  circle: CircleResponse;
  member: CircleMemberResponse;
  share?: VisibleShareResponse;
}

export function MemberRow({
  circle,
  member,
  share,
}: MemberRowProps): ReactElement {
  const { user } = member;
  const { t } = useTranslation();
  const hasMenu = useSession().profile.role === 'adult';
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getDisplayName(user, t);

  const summary = (
    <>
      <Avatar user={user} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <AppText numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {hasMenu && (
            <Icon glyph={ChevronDown} color="outline" size={sizes.smallIcon} />
          )}
        </View>
        <MemberShareStatus member={member} share={share} />
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {hasMenu ? (
        <Touchable
          accessibilityHint={t('common.moreOptions')}
          onPress={() => setIsMenuOpen(true)}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      <CallButton user={user} />
      <DirectChatButton user={user} />
      {isMenuOpen && (
        <MemberActionSheet
          circle={circle}
          member={member}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
