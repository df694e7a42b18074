import { buildErrand } from '../../../dev/factories/errands';
import {
  buildUserSummary,
  OTHER_USER,
  OWN_USER_ID,
} from '../../../dev/factories/users';
import { listErrandActions } from './errandActions';

const OWN_USER = buildUserSummary();

test.each([
  ['another member’s open errand', {}, ['take']],
  [
    'an own open errand',
    { requester: OWN_USER },
    ['cancel', 'complete', 'take'],
  ],
  [
    'an errand that the user took',
    { taker: OWN_USER },
    ['release', 'complete'],
  ],
  [
    'an own errand that another member took',
    { requester: OWN_USER, taker: OTHER_USER },
    ['cancel', 'complete'],
  ],
  ['an errand between other members', { taker: OTHER_USER }, []],
  ['a done errand', { requester: OWN_USER, state: 'done' }, []],
])('lists the actions on %s', (_description, fields, expectedActions) => {
  expect(listErrandActions(buildErrand(fields), OWN_USER_ID)).toEqual(
    expectedActions
  );
});
