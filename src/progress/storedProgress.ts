import * as v from 'valibot';
import type { Storage } from '@/src/services/storage';
import { withTimeLimit } from '@/src/time/withTimeLimit';
import { FRESH_PROGRESS, PROGRESS_VERSION, ProgressSchema, type Progress } from './progress';

export const PROGRESS_KEY = 'maillon.progress';
const READ_LIMIT_MS = 10_000;

export type ReadProblem = 'damaged' | 'newer' | 'storageDown';

const StoredSchema = v.pipe(v.string(), v.parseJson(), ProgressSchema);
const NewerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.gtValue(PROGRESS_VERSION)) }),
);

export async function readProgress(
  storage: Storage,
): Promise<{ progress: Progress } | { problem: ReadProblem }> {
  let text: string | null;
  try {
    text = await withTimeLimit(storage.getItem(PROGRESS_KEY), READ_LIMIT_MS);
  } catch {
    return { problem: 'storageDown' };
  }
  if (text === null) return { progress: FRESH_PROGRESS };

  const stored = v.safeParse(StoredSchema, text);
  if (stored.success) return { progress: stored.output };
  return { problem: v.is(NewerSchema, text) ? 'newer' : 'damaged' };
}

/** Each write waits for the one before, so that an older record never lands on a newer one. */
export function createProgressWriter(storage: Storage): (progress: Progress) => Promise<void> {
  let lastWrite = Promise.resolve();
  return (progress) => {
    const write = (): Promise<void> => storage.setItem(PROGRESS_KEY, JSON.stringify(progress));
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  };
}
