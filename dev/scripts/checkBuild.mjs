// Fails the build if a production bundle contains a development file, a test login or an emulator address.
import { readdirSync, readFileSync } from 'node:fs';

const DEVELOPMENT_TEXT_PATTERN = /demo-forelock|forelock-demo|hilltop\.example|127\.0\.0\.1/;
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|test|benchmarks)\//;

function listAppSources(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources, sourcesContent } = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8'));
  return sources
    .map((path, index) => ({ path, text: sourcesContent[index] }))
    .filter(({ path }) => !path.includes('node_modules'));
}

const functionsBundle = {
  path: 'functions/lib/index.js',
  text: readFileSync('functions/lib/index.js', 'utf8'),
};
const developmentPaths = [...listAppSources('ios'), ...listAppSources('android'), functionsBundle]
  .filter(({ path, text }) => DEVELOPMENT_PATH_PATTERN.test(path) || DEVELOPMENT_TEXT_PATTERN.test(text))
  .map(({ path }) => path);

if (developmentPaths.length > 0) {
  throw new Error(`The production bundles contain development code from: ${developmentPaths.join(', ')}`);
}
