// Loads a list from the server repeatedly, so the panel outlasts a server restart.

import { useEffect, useEffectEvent, useState } from 'react';

interface PolledList<Item> {
  items: Item[];
  errorMessage?: string;
}

const POLL_INTERVAL_MS = 2000;

export function usePolledList<Item>(
  loadItems: () => Promise<Item[]>
): PolledList<Item> {
  const [list, setList] = useState<PolledList<Item>>({ items: [] });

  const refreshList = useEffectEvent(() =>
    loadItems().then(
      items => setList({ items }),
      (error: Error) => setList({ items: [], errorMessage: error.message })
    )
  );

  useEffect(() => {
    refreshList();
    const timer = setInterval(() => refreshList(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return list;
}
