// The number of requests that wait for the user, as a parent.

import { useListApprovalsQuery } from '../../services/api/generatedApi';

export function useApprovalCount(): number {
  return useListApprovalsQuery(undefined, {
    selectFromResult: ({ data }) => ({ approvalCount: data?.length ?? 0 }),
  }).approvalCount;
}
