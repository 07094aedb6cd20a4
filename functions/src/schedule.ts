import type { ScheduleOptions } from 'firebase-functions/scheduler';

export const SCHEDULE = {
  schedule: 'every day 04:30',
  timeZone: 'Europe/Paris',
  region: 'europe-west1',
  memory: '1GiB',
  timeoutSeconds: 540,
  // Two runs at once could delete each other's new documents.
  maxInstances: 1,
  concurrency: 1,
} satisfies ScheduleOptions;
