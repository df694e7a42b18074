import { DEFAULT_POINT } from '../../../dev/factories/locations';
import {
  buildManoeuvre,
  buildRoutePlan,
  type Waypoint,
} from '../../../dev/factories/routes';
import { i18n } from '../../i18n';
import { removeIsolates } from '../formatting/bidirectionalText';
import { buildGuidedRoute } from './guidedRoute';
import {
  describeDeparture,
  describePrompt,
  formatInstruction,
} from './instructionText';
import type { Prompt } from './prompts';
import { describeDistance, describeDuration } from './spokenMeasures';

const t = i18n.getFixedT('en');
const PROMPT: Prompt = {
  stepIndex: 0,
  stepCount: 1,
  stage: 'prepare',
  distanceMeters: 310,
};

function buildRoute(waypoints?: Waypoint[]) {
  return buildGuidedRoute(buildRoutePlan(waypoints), DEFAULT_POINT, 'drive');
}

function buildRoundaboutRoute(exitMeters: number) {
  return buildRoute([
    [0, 0],
    [500, 0, { type: 'roundabout', roundaboutExit: 2, roadName: 'The Circus' }],
    [500 + exitMeters, 0, { type: 'exit_roundabout', roadName: 'A48' }],
    [1000, 0],
  ]);
}

test.each([
  ['en', 'In 300 metres, at the roundabout, take the second exit onto A48'],
  ['fr', 'Dans 300 mètres, au rond-point, prenez la deuxième sortie sur A48'],
  ['ar', 'بعد 300 متر، عند الدوّار، اسلك المخرج الثاني نحو A48'],
])(
  'a roundabout prompt in %s names the exit and its road',
  (locale, expectedText) => {
    const text = describePrompt(
      PROMPT,
      buildRoundaboutRoute(30),
      i18n.getFixedT(locale),
      'km'
    );

    expect(removeIsolates(text)).toBe(expectedText);
  }
);

test.each([
  [30, ['roundabout', 'arrive']],
  [120, ['roundabout', 'exit_roundabout', 'arrive']],
])(
  'a roundabout that is left after %d m has the steps %j',
  (exitMeters, expectedTypes) => {
    expect(
      buildRoundaboutRoute(exitMeters).steps.map(({ type }) => type)
    ).toEqual(expectedTypes);
  }
);

test('the last prompt adds the step that follows closely', () => {
  const text = describePrompt(
    { ...PROMPT, stage: 'now', stepCount: 2 },
    buildRoute(),
    t,
    'km'
  );

  expect(text).toBe(
    'Turn left onto Mill Street, then your destination is ahead'
  );
});

test('the departure names the compass direction', () => {
  expect(describeDeparture(buildRoute(), t)).toBe('Head east on Grand Avenue');
});

test.each([
  [{ type: 'end_of_road', modifier: 'right' }, 'Turn right'],
  [
    { type: 'fork', modifier: 'slight_left', roadName: 'M4' },
    'Keep left onto M4',
  ],
  [
    { type: 'off_ramp', modifier: 'slight_right' },
    'Take the exit on the right',
  ],
  [{ type: 'continue', modifier: 'uturn', roadName: 'M4' }, 'Make a U-turn'],
  [{ type: 'roundabout' }, 'Enter the roundabout'],
  [
    { type: 'arrive', modifier: 'left', roadName: 'M4' },
    'Your destination is on the left',
  ],
] as const)('%j reads "%s"', (manoeuvre, expectedText) => {
  expect(formatInstruction(buildManoeuvre(manoeuvre), t)).toBe(expectedText);
});

test.each([
  [3, 'km', 'en', '10 metres'],
  [240, 'km', 'en', '250 metres'],
  [960, 'km', 'en', 'a kilometre'],
  [1480, 'km', 'fr', 'un kilomètre et demi'],
  [2100, 'km', 'ar', 'كيلومترين'],
  [5200, 'km', 'ar', '5 كيلومترات'],
  [150, 'mi', 'en', '500 feet'],
  [500, 'mi', 'en', 'a quarter of a mile'],
  [1500, 'mi', 'en', 'a mile'],
  [8000, 'mi', 'en', '5 miles'],
] as const)(
  '%d m in %s and %s is spoken as "%s"',
  (meters, units, locale, expectedText) => {
    expect(describeDistance(meters, i18n.getFixedT(locale), units)).toBe(
      expectedText
    );
  }
);

test.each([
  [10, 'one minute'],
  [3590, 'one hour'],
  [7500, '2 hours and 5 minutes'],
])('%d s is spoken as "%s"', (seconds, expectedText) => {
  expect(describeDuration(seconds, t)).toBe(expectedText);
});
