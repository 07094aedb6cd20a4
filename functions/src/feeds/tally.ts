const MAX_ID_LENGTH = 50;

/** What became of a feed's rows. Each row read is either kept or dropped for one reason. */
export interface Tally {
  read: number;
  kept: number;
  dropped: Record<string, number>;
}

/** Why a row can't be kept under this id, if it can't. */
export function idProblem(id: string, kept: ReadonlyMap<string, unknown>): string | undefined {
  if (id === '' || id.length > MAX_ID_LENGTH || /\p{C}/u.test(id)) return 'no usable id';
  return kept.has(id) ? 'repeated id' : undefined;
}

export function tallyOf(kept: number, dropReasons: string[]): Tally {
  const dropped: Tally['dropped'] = {};
  for (const reason of dropReasons) dropped[reason] = (dropped[reason] ?? 0) + 1;
  return { read: kept + dropReasons.length, kept, dropped };
}

/** Such as "10 rows read, 7 kept, 3 dropped (mobile: 2, duplicate: 1)". */
export function describeTally({ read, kept, dropped }: Tally): string {
  const reasons = Object.entries(dropped)
    .sort(([, a], [, b]) => b - a)
    .map(([reason, count]) => `${reason}: ${count}`);
  const totals = `${read} rows read, ${kept} kept, ${read - kept} dropped`;
  return reasons.length === 0 ? totals : `${totals} (${reasons.join(', ')})`;
}

/** An empty catalog is never news: it means that the feed is wrong. */
export function checkSomethingKept(tally: Tally): void {
  if (tally.read === 0) throw new Error('The feed is empty: it has no rows.');
  if (tally.kept === 0) throw new Error(`The feed has no usable row: ${describeTally(tally)}.`);
}
