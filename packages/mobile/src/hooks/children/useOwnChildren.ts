// Where the user is a child's own parent.
import {
  useListApprovalsQuery,
  type ApprovalResponse,
  type CircleResponse,
} from '../../services/api/generatedApi';
import { selectCircles } from '../../store/circles/circleSelectors';
import { useAppSelector } from '../../store/hooks';
import { useSession } from '../session/useSession';

export interface OwnChildren {
  /** The circles that hold a child of the user. */
  circles: CircleResponse[];
  /** A child who waits for approval is not a member yet. */
  pendingApprovals: ApprovalResponse[];
}

export function useOwnChildren(): OwnChildren {
  const { userId } = useSession();
  const circles = useAppSelector(selectCircles);
  const { data: approvals = [] } = useListApprovalsQuery();
  return {
    circles: circles.filter(({ members }) =>
      members.some(member => member.parentId === userId)
    ),
    pendingApprovals: approvals.filter(({ kind }) => kind === 'child_account'),
  };
}
