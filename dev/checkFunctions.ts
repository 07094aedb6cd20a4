/**
 * Deployment uploads `functions/` alone. This installs and loads such a copy, away from the
 * repository, where a missing dependency or an import left out of the bundle can't hide.
 */
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const copy = mkdtempSync(join(tmpdir(), 'maillon-functions-'));
try {
  for (const name of ['package.json', 'lib']) {
    cpSync(join('functions', name), join(copy, name), { recursive: true });
  }
  execSync('npm install --no-audit --no-fund --loglevel=error', { cwd: copy, stdio: 'inherit' });
  const { refreshCatalog } = createRequire(join(copy, 'package.json'))(copy);
  if (typeof refreshCatalog?.run !== 'function') throw new Error('refreshCatalog is not exported.');
  console.log('refreshCatalog loads from a copy of functions/.');
} finally {
  rmSync(copy, { recursive: true });
}
