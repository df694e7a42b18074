import {
  buildOuting,
  buildParticipant,
  buildSharingParticipant,
} from '../../../dev/factories/outings';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { buildWordingContext } from '../../../dev/factories/wording';
import { computeProgress, listProgressByArrival } from './participantProgress';
import { describeOutingProgress, describeProgress } from './progressText';

jest.useFakeTimers({ now: new Date(2030, 0, 15, 12, 0) });

const invited = buildParticipant({ status: 'invited' });
const accepted = buildParticipant();
const arrived = buildParticipant({ status: 'arrived' });
const near = buildSharingParticipant({ etaSeconds: 300 });
const far = buildSharingParticipant({ etaSeconds: 2520 });
const stale = buildSharingParticipant({ etaUpdatedAt: buildTimestamp(-4) });

test.each([
  ['Nobody has left yet', [accepted, invited]],
  ['Everyone there by 12:42', [arrived, near, far, invited]],
  ['1 of 2 there by 12:05', [near, accepted]],
  ['1 of 2 there by 12:42', [far, stale]],
  ['No arrival times right now', [stale]],
  ['1 of 2 arrived', [arrived, accepted]],
  ['Everyone has arrived', [arrived, invited]],
])('the headline is "%s"', (expected, participants) => {
  expect(
    describeOutingProgress(buildOuting({ participants }), buildWordingContext())
  ).toBe(expected);
});

test.each([
  ['On the way', {}],
  ['On the way · Estimate unavailable', { etaSeconds: null }],
  ['No signal', { etaUpdatedAt: null, shareStartsAt: buildTimestamp(-4) }],
  ['No signal\nLast seen 4 min ago', { etaUpdatedAt: buildTimestamp(-4) }],
  ['Sharing paused', { sharingStatus: 'paused' }],
  ['Sharing ended', { shareEndsAt: buildTimestamp() }],
])('a row says "%s"', (expected, overrides) => {
  const progress = computeProgress(
    buildSharingParticipant(overrides),
    Date.now()
  );

  expect(describeProgress(progress, buildWordingContext())).toBe(expected);
});

test('rows are sorted by arrival', () => {
  const rows = listProgressByArrival(
    [invited, far, accepted, stale, near, arrived],
    Date.now()
  );

  expect(rows.map(row => row.participant)).toEqual([
    arrived,
    near,
    far,
    stale,
    accepted,
    invited,
  ]);
});

test('a fresh estimate counts down between updates', () => {
  expect(computeProgress(near, Date.now() + 45_000).remainingSeconds).toBe(255);
});
