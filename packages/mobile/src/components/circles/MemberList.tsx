// A circle's members: the others first, then the user.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findMemberRole } from '../../helpers/circles';
import { useSession } from '../../hooks/session/useSession';
import type {
  CircleResponse,
  VisibleShareResponse,
} from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  circle: CircleResponse;
  /** The members' shares that the user may see. */
  shares: VisibleShareResponse[];
}

export function MemberList({ circle, shares }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const { userId, profile } = useSession();
  const ownRole = findMemberRole(circle, userId);
  const otherMembers = circle.members.filter(({ user }) => user.id !== userId);

  return (
    <>
      <RowGroup>
        {otherMembers.map(member => (
          <MemberRow
            key={member.user.id}
            circle={circle}
            member={member}
            share={shares.find(share => share.user.id === member.user.id)}
          />
        ))}
        <ListRow
          title={t('common.you')}
          subtitle={ownRole && t(`circles.roles.${ownRole}`)}
          leading={<Avatar user={profile} />}
        />
      </RowGroup>
      <AppText variant="secondary">
        {t(otherMembers.length > 0 ? 'circles.mapHint' : 'circles.aloneHint')}
      </AppText>
    </>
  );
}
