import { readFileSync } from 'node:fs';

export const functionsPackage = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

// `firebase deploy` uploads only this directory, so the domain code and its libraries are bundled in.
export const BUNDLE_OPTIONS = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(functionsPackage.dependencies),
  loader: { '.css': 'text', '.mustache': 'text', '.woff2': 'base64' },
};
