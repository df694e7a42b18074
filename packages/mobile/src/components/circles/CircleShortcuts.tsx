// The circle's conversation and, by role, Invite, Add child and Approvals.

import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findMemberRole } from '../../helpers/circles';
import { useApprovalCount } from '../../hooks/approvals/useApprovalCount';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { useSession } from '../../hooks/session/useSession';
import type { CircleResponse } from '../../services/api/generatedApi';
import { Button } from '../common/Button';
import { InviteCodeSheet } from '../contacts/InviteCodeSheet';
import { ShortcutButton } from './ShortcutButton';

interface CircleShortcutsProps {
  circle: CircleResponse;
}

export function CircleShortcuts({
  circle,
}: CircleShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openCircleChat } = useOpenChat();
  const approvalCount = useApprovalCount();
  const ownRole = findMemberRole(circle, useSession().userId);
  const [isInviting, setIsInviting] = useState(false);

  if (ownRole === 'child') {
    return (
      <Button
        icon={MessagesSquare}
        label={t('circles.chat')}
        variant="secondary"
        isCompact
        onPress={() => openCircleChat(circle)}
      />
    );
  }
  return (
    <View style={styles.row}>
      <ShortcutButton
        icon={MessagesSquare}
        label={t('circles.chat')}
        onPress={() => openCircleChat(circle)}
      />

      <ShortcutButton
        icon={UserPlus}
        label={t('circles.invite')}
        onPress={() => setIsInviting(true)}
      />
      {ownRole === 'parent' && (
        <>
          <ShortcutButton
            icon={Baby}
            label={t('circles.children.add')}
            onPress={() =>
              navigation.navigate('AddChild', { circleId: circle.id })
            }
          />
          <ShortcutButton
            icon={ShieldCheck}
            label={t('circles.approvals.title')}
            waitingCount={approvalCount}
            onPress={() => navigation.navigate('Approvals')}
          />
        </>
      )}
      {isInviting && (
        <InviteCodeSheet
          circleId={circle.id}
          title={t('circles.inviteTitle')}
          hint={t('circles.inviteHint')}
          invitationText={t('circles.invitationText', { name: circle.name })}
          onClose={() => setIsInviting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
