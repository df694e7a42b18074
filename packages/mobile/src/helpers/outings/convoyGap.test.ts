import {
  buildOuting,
  buildSharingParticipant,
} from '../../../dev/factories/outings';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { OTHER_USER, OWN_USER_ID } from '../../../dev/factories/users';
import { buildWordingContext } from '../../../dev/factories/wording';
import type { ParticipantResponse } from '../../services/api/generatedApi';
import { describeConvoyGap } from './convoyGap';

/** The user's own estimate is 600 s. */
function buildConvoy(leadOverrides: Partial<ParticipantResponse> = {}) {
  return buildOuting({
    kind: 'convoy',
    leadId: OTHER_USER.id,
    participants: [
      buildSharingParticipant(),
      buildSharingParticipant({ user: OTHER_USER, ...leadOverrides }),
    ],
  });
}

test.each([
  [{ etaSeconds: 360 }, '4 min behind'],
  [{ etaSeconds: 720 }, '2 min ahead'],
  [{ etaSeconds: 580 }, 'With the lead'],
  [{ etaSeconds: null }, 'Gap unknown'],
  [{ status: 'arrived' }, undefined],
] as const)(
  'with the lead at %j, the gap reads %s',
  (leadOverrides, expectedText) => {
    expect(
      describeConvoyGap(
        buildConvoy(leadOverrides),
        OWN_USER_ID,
        buildWordingContext()
      )
    ).toBe(expectedText);
  }
);

test.each([
  [2, '2 min behind'],
  [4, 'Gap unknown'],
])(
  'an equal estimate of the lead that is %d minutes old reads %s',
  (ageMinutes, expectedText) => {
    const convoy = buildConvoy({ etaUpdatedAt: buildTimestamp(-ageMinutes) });

    expect(describeConvoyGap(convoy, OWN_USER_ID, buildWordingContext())).toBe(
      expectedText
    );
  }
);

test('the lead is named as such', () => {
  expect(
    describeConvoyGap(buildConvoy(), OTHER_USER.id, buildWordingContext())
  ).toBe('Lead');
});

test('a meet-up has no gaps', () => {
  expect(
    describeConvoyGap(
      { ...buildConvoy(), kind: 'meetup' },
      OWN_USER_ID,
      buildWordingContext()
    )
  ).toBeUndefined();
});
