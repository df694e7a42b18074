// Sets up a circle for e2e tests.

import type { Account, DevApiClient } from '../../dev/api/DevApiClient';

interface Family {
  circleId: string;
  parent: Account;
  adult: Account;
  child: Account;
}

/** The parent is Leila, the other adult Omar, and the child Yara. */
export async function createFamily(server: DevApiClient): Promise<Family> {
  const parent = await server.createUser('Leila', { phone: '+21620123456' });
  const adult = await server.createUser('Omar');
  const { id: circleId } = await server.createCircle({
    parents: [parent],
    adults: [adult],
  });
  const child = await server.createChild('Yara', circleId);
  return { circleId, parent, adult, child };
}
