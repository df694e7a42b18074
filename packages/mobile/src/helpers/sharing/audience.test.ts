import { buildOuting, buildParticipant } from '../../../dev/factories/outings';
import { buildProfile, buildUserSummary } from '../../../dev/factories/users';
import { buildAudienceOptions } from './audience';

const buildPeer = (id, role) => ({ user: buildUserSummary({ id }), role });
const buildInvitee = id => buildParticipant({ user: buildUserSummary({ id }) });

const circlePeers = [
  buildPeer('parent', 'parent'),
  buildPeer('sibling', 'child'),
  buildPeer('uncle', 'adult'),
];
const outing = buildOuting({
  participants: [
    buildParticipant(),
    buildInvitee('friend'),
    buildInvitee('sibling'),
  ],
});

test('the candidates are the invitees and the circle, each once', () => {
  const { candidates } = buildAudienceOptions(
    outing,
    circlePeers,
    buildProfile()
  );

  expect(candidates.map(({ id }) => id)).toEqual([
    'friend',
    'sibling',
    'parent',
    'uncle',
  ]);
});

test('an adult starts with the invitees', () => {
  expect(
    buildAudienceOptions(outing, circlePeers, buildProfile()).defaultIds
  ).toEqual(['friend', 'sibling']);
});

test('a child starts with the parents and the invited circle members', () => {
  expect(
    buildAudienceOptions(outing, circlePeers, buildProfile({ role: 'child' }))
      .defaultIds
  ).toEqual(['parent', 'sibling']);
});
