// The user's children in one circle and, while it has no other parent, the adults who could become one.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../helpers/users';
import { useSession } from '../../hooks/session/useSession';
import type {
  CircleMemberResponse,
  CircleResponse,
} from '../../services/api/generatedApi';
import { MemberActionSheet } from '../circles/MemberActionSheet';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { RowCard } from '../common/RowCard';
import { Section } from '../common/Section';

interface CircleHandoverProps {
  circle: CircleResponse;
}

export function CircleHandover({ circle }: CircleHandoverProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [selectedMember, setSelectedMember] = useState<CircleMemberResponse>();
  const peers = circle.members.filter(({ user }) => user.id !== userId);
  const children = peers.filter(({ parentId }) => parentId === userId);
  const adults = peers.filter(({ role }) => role === 'adult');
  const hasOtherParent = peers.some(({ role }) => role === 'parent');

  function renderMember(member: CircleMemberResponse): ReactElement {
    return (
      <ListRow
        key={member.user.id}
        leading={<Avatar user={member.user} />}
        title={getDisplayName(member.user, t)}
        onPress={() => setSelectedMember(member)}
      />
    );
  }

  return (
    <>
      <Section title={t('settings.deletion.children', { name: circle.name })}>
        <RowCard>{children.map(renderMember)}</RowCard>
      </Section>
      {!hasOtherParent && (
        <Section
          title={t('settings.deletion.noOtherParent')}
          hint={t(
            adults.length > 0
              ? 'settings.deletion.promoteHint'
              : 'settings.deletion.inviteHint'
          )}
        >
          {adults.length > 0 && <RowCard>{adults.map(renderMember)}</RowCard>}
        </Section>
      )}
      {selectedMember && (
        <MemberActionSheet
          circle={circle}
          member={selectedMember}
          onClose={() => setSelectedMember(undefined)}
        />
      )}
    </>
  );
}
