// The Block entry of a user's menu. Blocking a member of one's own circle also leaves it.
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/common/ActionSheet';
import { getDisplayName } from '../../helpers/users';
import {
  useBlockUserMutation,
  type UserSummary,
} from '../../services/api/generatedApi';
import { selectCirclePeers } from '../../store/circles/circleSelectors';
import { useAppSelector } from '../../store/hooks';

export function useBlockAction(user: UserSummary): SheetAction {
  const { t } = useTranslation();
  const [blockUser] = useBlockUserMutation();
  const isCirclePeer = useAppSelector(selectCirclePeers).some(
    peer => peer.user.id === user.id
  );
  return {
    label: t('contacts.block'),
    icon: Ban,
    isDestructive: true,
    confirmation: {
      title: t('contacts.blockTitle', { name: getDisplayName(user, t) }),
      message: t(
        isCirclePeer ? 'contacts.leaveAndBlockMessage' : 'contacts.blockMessage'
      ),
      confirmLabel: t(
        isCirclePeer ? 'contacts.leaveAndBlock' : 'contacts.block'
      ),
    },
    onPress: () =>
      blockUser({
        userId: user.id,
        blockRequest: { leaveSharedCircles: isCirclePeer },
      }).unwrap(),
  };
}
