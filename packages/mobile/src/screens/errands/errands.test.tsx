import { fireEvent, screen } from '@testing-library/react-native';

import { buildCircle, CHILD_USER } from '../../../dev/factories/circles';
import { buildErrand } from '../../../dev/factories/errands';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { buildUserSummary } from '../../../dev/factories/users';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { typeText } from '../../../dev/testing/typeText';
import { MINUTE_MS } from '../../config/time';
import { ErrandsScreen } from './ErrandsScreen';
import { NewErrandScreen } from './NewErrandScreen';

describe('Errands', () => {
  function renderErrands(...listErrands) {
    return renderScreen(ErrandsScreen, {
      responses: { listCircles: [buildCircle()], listErrands },
    });
  }

  test('offers no New errand without a circle', async () => {
    await renderScreen(ErrandsScreen);

    expect(screen.getByText('Errands need a circle')).toBeOnTheScreen();
    expect(screen.queryByText('New errand')).toBeNull();
  });

  test('shows the user as the taker before the list is refetched', async () => {
    const app = await renderErrands(buildErrand());
    app.http.seedResponses({
      takeErrand: buildErrand({ taker: buildUserSummary() }),
    });
    app.http.dropResponses('listErrands');

    await pressControl(app, 'Take');

    expect(screen.getByText('Taken by you')).toBeOnTheScreen();
  });

  test('keeps a lost race explained after the errand moves to Taken', async () => {
    const app = await renderErrands(buildErrand());
    app.http.refuseRequests('takeErrand', 409, 'errand_already_taken', {
      takerName: 'Yara',
    });
    app.http.seedResponses({
      listErrands: [buildErrand({ taker: CHILD_USER })],
    });

    await pressControl(app, 'Take');

    expect(screen.getByRole('heading', { name: 'Taken' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Taken by Yara just before you.'
    );
  });

  test('does not send an offline Take on reconnection', async () => {
    const app = await renderErrands(buildErrand());
    await app.setOnline(false);
    await pressControl(app, 'Take');
    await app.advanceTime(MINUTE_MS);

    await app.setOnline(true);

    expect(app.http.listRequests('takeErrand')).toEqual([]);
  });

  test('cancels an errand after a confirmation', async () => {
    const errand = buildErrand({ requester: buildUserSummary() });
    const app = await renderErrands(errand);
    app.http.seedResponses({
      cancelErrand: { ...errand, state: 'cancelled' },
      listErrands: [],
    });

    await pressControl(app, 'Cancel');
    await pressControl(app, 'Remove errand');

    expect(screen.getByText('No errands yet')).toBeOnTheScreen();
  });

  test('names a deleted requester "Deleted user"', async () => {
    const requester = buildUserSummary({
      id: 'user-deleted',
      displayName: null,
      isDeleted: true,
    });

    await renderErrands(buildErrand({ requester }));

    expect(screen.getByText('Asked by Deleted user')).toBeOnTheScreen();
  });

  test('marks an errand as overdue once its due time passes', async () => {
    const app = await renderErrands(buildErrand({ dueAt: buildTimestamp(1) }));

    await app.advanceTime(2 * MINUTE_MS);

    expect(screen.getByText(/^Overdue/)).toBeOnTheScreen();
  });

  test('opens offline after a restart', async () => {
    const app = await renderErrands(buildErrand({ items: ['Flatbread'] }));

    await app.restartApp({ isOnline: false });

    expect(screen.getByText('Flatbread')).toBeOnTheScreen();
  });
});

describe('New errand', () => {
  async function renderForm(text, listCircles = [buildCircle()]) {
    const app = await renderScreen(NewErrandScreen, {
      responses: { listCircles, createErrand: buildErrand() },
    });
    await typeText(app, 'What do you need?', text);
    return app;
  }

  test('sends the text and one item per line', async () => {
    const app = await renderForm(' Groceries ');
    await typeText(app, 'Items (optional)', 'Milk\nEggs\n');

    await pressControl(app, 'Ask the family');

    expect(app.http.listRequests('createErrand')).toMatchObject([
      {
        body: {
          circleId: 'circle-1',
          text: 'Groceries',
          items: ['Milk', 'Eggs'],
          dueAt: null,
        },
      },
    ]);
  });

  test('sends the picked due time', async () => {
    const app = await renderForm('Groceries');
    const dueAt = buildTimestamp(90);
    await app.runAndWait(() =>
      fireEvent(screen.getByLabelText('Set a due time'), 'valueChange', true)
    );
    await pressControl(app, /^Due/);
    await app.runAndWait(() =>
      fireEvent(
        screen.getByTestId('date-time-picker'),
        'confirm',
        new Date(dueAt)
      )
    );

    await pressControl(app, 'Ask the family');

    expect(app.http.listRequests('createErrand')).toMatchObject([
      { body: { dueAt } },
    ]);
  });

  test('sends the errand to the chosen circle', async () => {
    const app = await renderForm('Groceries', [
      buildCircle(),
      buildCircle({ id: 'circle-2', name: 'Cousins' }),
    ]);
    await pressControl(app, 'Cousins', 'radio');

    await pressControl(app, 'Ask the family');

    expect(app.http.listRequests('createErrand')).toMatchObject([
      { body: { circleId: 'circle-2' } },
    ]);
  });

  test('refuses 201 characters beside the field', async () => {
    const app = await renderForm('a'.repeat(201));

    await pressControl(app, 'Ask the family');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use at most 200 characters.'
    );
  });

  test('repeats the id when the user resends after a lost response', async () => {
    const app = await renderForm('Groceries');
    app.http.dropResponses('createErrand');
    await pressControl(app, 'Ask the family');
    await app.advanceTime(MINUTE_MS);

    await pressControl(app, 'Ask the family');

    const ids = app.http
      .listRequests('createErrand')
      .map(request => request.body.id);
    expect(new Set(ids).size).toBe(1);
  });
});
