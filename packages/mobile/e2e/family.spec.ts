// Circles, errands and children, on two phones at once.

import { randomUUID } from 'crypto';

import { expect, test } from './support/fixtures';

test('an adult joins a new circle once its parent approves', async ({
  server,
  openPhone,
}) => {
  const parent = await openPhone(await server.createUser('Leila'));
  const applicant = await openPhone(await server.createUser('Omar'));
  await parent.page.getByRole('tab', { name: 'Family' }).click();
  await parent.page.getByRole('button', { name: 'Create a circle' }).click();
  await parent.page.getByLabel('Circle name').fill('Haddad family');
  await parent.page
    .getByRole('button', { name: 'Create', exact: true })
    .click();
  await parent.page.getByRole('button', { name: 'Invite' }).click();
  const code = await parent.page.getByTestId('join-code').innerText();

  await applicant.openLink(`sawa://invite/${code}`);
  await applicant.page.getByRole('button', { name: 'Send request' }).click();
  await parent.pressNotification('Omar wants to join your circle');
  await parent.page.getByRole('button', { name: 'Approve' }).click();
  await applicant.pressNotification('You’re now in this circle');

  await expect(
    applicant.page.getByRole('button', { name: 'Message Leila' })
  ).toBeVisible();
});

test('Errand race: only one of two simultaneous takers gets the errand', async ({
  server,
  openPhone,
}) => {
  const requester = await server.createUser('Leila');
  const members = [
    await server.createUser('Omar'),
    await server.createUser('Nadia'),
  ];
  const circle = await server.createCircle({
    parents: [requester],
    adults: members,
  });
  await requester.api.createErrand({
    id: randomUUID(),
    circleId: circle.id,
    text: 'Buy bread',
  });
  const phones = await Promise.all(members.map(member => openPhone(member)));
  // Each request is held until both phones have sent theirs.
  const heldRoutes = [];
  for (const phone of phones) {
    await phone.pressNotification('Buy bread');
    await phone.page.route('**/take', async route => {
      heldRoutes.push(route);
      if (heldRoutes.length === phones.length) {
        await Promise.all(heldRoutes.map(heldRoute => heldRoute.continue()));
      }
    });
  }

  await Promise.all(
    phones.map(({ page }) => page.getByRole('button', { name: 'Take' }).click())
  );

  for (const { page } of phones) {
    await expect(page.getByRole('heading', { name: 'Taken' })).toBeVisible();
  }
  const [{ taker }] = await requester.api.listErrands();
  const [winner, loser] =
    taker.id === members[0].id ? phones : phones.toReversed();
  await expect(winner.page.getByText('Taken by you')).toBeVisible();
  await expect(loser.page.getByRole('alert')).toHaveText(
    `Taken by ${taker.displayName} just before you.`
  );
});

test('Child approval: a child’s account is pending until the parent approves it', async ({
  server,
  openPhone,
}) => {
  const account = await server.createUser('Leila');
  await server.createCircle({ parents: [account] });
  const parent = await openPhone(account);
  const child = await openPhone(null);
  await parent.page.getByRole('tab', { name: 'Family' }).click();
  await parent.page.getByRole('button', { name: 'Add child' }).click();
  await parent.page.getByLabel('Child’s name').fill('Yara');
  await parent.page
    .getByLabel('Birth year')
    .fill(String(new Date().getFullYear() - 10));
  await parent.page.getByRole('button', { name: 'Get join code' }).click();
  const code = await parent.page.getByTestId('join-code').innerText();

  await child.page
    .getByRole('button', { name: 'I have a code from my parent' })
    .click();
  await child.page.getByLabel('8-character code').fill(code);
  await child.page.getByRole('button', { name: 'Continue' }).click();
  await expect(child.page.getByText('Waiting for your parent')).toBeVisible();

  await parent.page.getByRole('button', { name: 'Approve' }).click();

  await expect(child.page.getByText('No outings yet')).toBeVisible();
  await expect(
    parent.page.getByRole('button', { name: 'Message Yara' })
  ).toBeVisible();
});
