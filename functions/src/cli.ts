import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';

import { DEFIBRILLATORS } from './defibrillators/readDefibrillators';
import { PRODUCTS } from './products/readProducts';
import { refresh, toFirestore, type Destination, type Feed } from './refresh';

const USAGE = `Usage: npm run refresh -- [--aeds FILE|URL] [--products FILE|URL] [options]

  --aeds FILE|URL      a Géo'DAE export, .csv or .csv.gz
  --products FILE|URL  a Google Merchant feed: separated text, RSS or Atom
  --dry-run            print each document as a line of JSON, and write nothing
  --project ID         the Firebase project to write to; optional on the emulator
  --accept-drop        publish a feed even if it has shrunk by over 20%`;

const OPTIONS = {
  aeds: { type: 'string' },
  products: { type: 'string' },
  project: { type: 'string' },
  'dry-run': { type: 'boolean' },
  'accept-drop': { type: 'boolean' },
  help: { type: 'boolean' },
} as const;

const toStandardOutput: Destination = async ({ collection }, { documents }) => {
  for (const { id, data } of documents) {
    console.log(JSON.stringify({ path: `${collection}/${id}`, data }));
  }
  return 'dry run, nothing written.';
};

/** A real project is never taken from the environment or from credentials: it has to be named. */
function openFirestore(project: string | undefined): Firestore {
  if (!project && !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('Name the project to write to with --project ID, or use --dry-run.');
  }
  const projectId = project || process.env.GCLOUD_PROJECT || 'demo-maillon';
  return getFirestore(initializeApp({ projectId }));
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);

  const feeds: Feed[] = [];
  if (values.aeds !== undefined) feeds.push({ catalog: DEFIBRILLATORS, source: values.aeds });
  if (values.products !== undefined) feeds.push({ catalog: PRODUCTS, source: values.products });
  if (feeds.length === 0) throw new Error(`Name at least one feed.\n\n${USAGE}`);

  const destination = values['dry-run']
    ? toStandardOutput
    : toFirestore(openFirestore(values.project), { acceptDrop: values['accept-drop'] });
  await refresh(feeds, { destination, now: new Date(), log: console.error });
}

// A reader such as `head` may leave before a dry run has printed everything.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
