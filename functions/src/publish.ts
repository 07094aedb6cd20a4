import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { Catalog, Edition } from './catalog';
import { MAX_DOCUMENT_BYTES, storedSize } from './documentSize';
import type { Tally } from './feeds/tally';

/** Holds the tally of each catalog's last complete run. The rules close it to clients. */
const REFRESHES_COLLECTION = 'refreshes';

const MAX_FALL_PERCENT = 20;
/** Well under Firestore's 10 MiB a request. */
const BATCH_BYTES = 1_000_000;
const BATCH_WRITES = 400;

/** A document to write or, without data, to delete. */
interface Change {
  id: string;
  data?: object;
  bytes: number;
}

/**
 * Makes a collection hold an edition's documents and no others.
 * Every check comes before the first write, and every document is written each time, so a refused
 * edition changes nothing and an interrupted one is mended by the next.
 */
export async function publish(
  firestore: Firestore,
  catalog: Catalog,
  { documents, tally }: Edition,
  { acceptDrop }: { acceptDrop: boolean },
): Promise<{ written: number; deleted: number }> {
  const lastRun = firestore.collection(REFRESHES_COLLECTION).doc(catalog.collection);
  const lastTally = (await lastRun.get()).data() as Tally | undefined;
  if (lastTally && !acceptDrop) checkNoSharpFall(catalog, lastTally, tally);

  const writes = documents.map(({ id, data }) => ({ id, data, bytes: storedSize(data) }));
  const oversized = writes.find(({ bytes }) => bytes > MAX_DOCUMENT_BYTES);
  if (oversized) throw new Error(`Document ${oversized.id} would pass Firestore's 1 MiB limit.`);

  const collection = firestore.collection(catalog.collection);
  const currentIds = new Set(documents.map(({ id }) => id));
  const { docs: published } = await collection.select().get();
  const deletions = published
    .filter(({ id }) => !currentIds.has(id))
    .map(({ id }) => ({ id, bytes: 0 }));

  await applyInOrder(collection, [...writes, ...deletions]);
  await lastRun.set(tally);
  return { written: writes.length, deleted: deletions.length };
}

function checkNoSharpFall({ steadyCounts }: Catalog, before: Tally, now: Tally): void {
  for (const count of steadyCounts) {
    if (100 * (before[count] - now[count]) <= MAX_FALL_PERCENT * before[count]) continue;
    throw new Error(
      `Rows ${count} fell by over ${MAX_FALL_PERCENT}%, from ${before[count]} to ${now[count]}. ` +
        'If the feed is right, publish it with --accept-drop.',
    );
  }
}

async function applyInOrder(collection: CollectionReference, changes: Change[]): Promise<void> {
  for (const group of inBatches(changes)) {
    const batch = collection.firestore.batch();
    for (const { id, data } of group) {
      if (data) batch.set(collection.doc(id), data);
      else batch.delete(collection.doc(id));
    }
    await batch.commit();
  }
}

function* inBatches(changes: Change[]): Generator<Change[]> {
  let group: Change[] = [];
  let bytes = 0;
  for (const change of changes) {
    group.push(change);
    bytes += change.bytes;
    if (bytes < BATCH_BYTES && group.length < BATCH_WRITES) continue;
    yield group;
    group = [];
    bytes = 0;
  }
  if (group.length > 0) yield group;
}
