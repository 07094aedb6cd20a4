import { spawnSync } from 'node:child_process';

/** Runs what `npm run refresh` runs. */
export function runRefresh(args, env = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'functions/src/cli.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none', ...env },
  });
}
