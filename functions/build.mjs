import { build } from 'esbuild';
import { BUNDLE_OPTIONS } from './bundleOptions.mjs';

await build({ ...BUNDLE_OPTIONS, entryPoints: ['src/index.js'], outfile: 'lib/index.js', logLevel: 'info' });
