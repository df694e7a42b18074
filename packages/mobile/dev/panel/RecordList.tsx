// What a fake has recorded, newest first.

import type { ReactElement, ReactNode } from 'react';

interface RecordListProps {
  /** Oldest first. */
  records: ReactNode[];
  emptyText: string;
}

export function RecordList({
  records,
  emptyText,
}: RecordListProps): ReactElement {
  if (records.length === 0) {
    return <p className="hint">{emptyText}</p>;
  }
  const items = records.map((record, index) => <li key={index}>{record}</li>);
  return <ul>{items.reverse()}</ul>;
}
