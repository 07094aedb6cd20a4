import type { Firestore } from 'firebase-admin/firestore';

import type { Catalog, Edition } from './catalog';
import { MEGABYTE, openFeed } from './feeds/openFeed';
import { describeTally } from './feeds/tally';
import { publish } from './publish';

const PROGRESS_STEP = 10 * MEGABYTE;

export interface Feed {
  catalog: Catalog;
  /** A file or an address. */
  source: string;
}

/** Takes an edition, and says in a sentence what it did with it. */
export type Destination = (catalog: Catalog, edition: Edition) => Promise<string>;

interface Run {
  destination: Destination;
  now: Date;
  log: (line: string) => void;
}

export function toFirestore(firestore: Firestore, { acceptDrop = false } = {}): Destination {
  return async (catalog, edition) => {
    const { written, deleted } = await publish(firestore, catalog, edition, { acceptDrop });
    return `${written} documents written, ${deleted} deleted.`;
  };
}

/** Refreshes each feed in turn. One that fails doesn't stop the next, but fails the run. */
export async function refresh(feeds: Feed[], run: Run): Promise<void> {
  const failures: string[] = [];
  for (const feed of feeds) {
    const { name } = feed.catalog;
    try {
      await refreshFeed(feed, { ...run, log: (line) => run.log(`${name}: ${line}`) });
    } catch (error) {
      failures.push(`${name} failed: ${(error as Error).message}`);
    }
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

async function refreshFeed({ catalog, source }: Feed, run: Run): Promise<void> {
  const { destination, now, log } = run;
  if (source === '') throw new Error("The feed's address is not set.");
  log('reading the feed…');
  const edition = await catalog.read(withProgress(openFeed(source, catalog.limits), log), now);
  log(`${edition.documents.length} documents built…`);
  log(await destination(catalog, edition));
  log(`${describeTally(edition.tally)}.`);
  for (const remark of edition.remarks) log(remark);
}

async function* withProgress(text: AsyncIterable<string>, log: Run['log']): AsyncGenerator<string> {
  let length = 0;
  let nextStep = PROGRESS_STEP;
  for await (const piece of text) {
    length += piece.length;
    if (length >= nextStep) {
      log(`${nextStep / MEGABYTE} MB read…`);
      nextStep += PROGRESS_STEP;
    }
    yield piece;
  }
}
