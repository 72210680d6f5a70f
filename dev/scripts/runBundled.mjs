import { rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { BUNDLE_OPTIONS } from '../../functions/bundleOptions.mjs';
import { startProcess, stopProcess, waitForExit } from './processes.mjs';

const NODE_PACKAGES = [...BUNDLE_OPTIONS.external, 'firebase', 'playwright-core', 'sharp'];

/** Runs `entryPath` in Node, bundled first because the app's imports have no file extensions. */
export async function runBundled(entryPath, { addCleanup, parameters = [], nodeOptions = [], env }) {
  const outfile = `dev/.build/scripts/${path.basename(path.dirname(entryPath))}-${path.basename(entryPath)}-${process.pid}.cjs`;
  await build({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    external: NODE_PACKAGES,
    define: { 'process.env.NODE_ENV': '"production"' },
    loader: BUNDLE_OPTIONS.loader,
    sourcemap: 'inline',
  });
  addCleanup(() => rmSync(outfile, { force: true }));
  const script = startProcess(
    process.execPath,
    ['--enable-source-maps', ...nodeOptions, outfile, ...parameters],
    { env },
  );
  addCleanup(() => stopProcess(script));
  return waitForExit(script);
}
