// Reads the users whom this user can invite or message.
import { createSelector } from '@reduxjs/toolkit';
import { deduplicateUsers } from '../../helpers/users';
import { generatedApi } from '../../services/api/generatedApi';
import { selectCirclePeers } from '../circles/circleSelectors';
import type { RootState } from '../types';

const selectContactsQuery = generatedApi.endpoints.listContacts.select();

export const selectRelatedUsers = createSelector(
  [
    selectCirclePeers,
    (state: RootState) => selectContactsQuery(state).data?.accepted,
  ],
  (peers, contacts = []) =>
    deduplicateUsers([...peers.map(peer => peer.user), ...contacts])
);
