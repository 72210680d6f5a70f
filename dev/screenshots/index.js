import { mkdirSync } from 'node:fs';
import { groupByKey } from '../../src/domain/arrays';
import { launchBrowser } from '../browser';
import { createRandomId } from '../seed/buildRecord';
import { seedDemoStable } from '../seed/demoStable';
import { captureScene } from './captureScene';
import { writeContactSheets } from './contactSheets';
import { SCENES } from './scenes';

async function main() {
  const nameFilter = new RegExp(process.argv[2] ?? '');
  const scenes = SCENES.filter(({ name }) => nameFilter.test(name));
  if (scenes.length === 0) {
    throw new Error(`No scene name matches ${nameFilter}`);
  }

  mkdirSync('screenshots', { recursive: true });
  const demo = await seedDemoStable({ emailDomain: `${createRandomId().slice(0, 5)}.hilltop.example` });
  const browser = await launchBrowser();
  for (const [area, areaScenes] of groupByKey(scenes, ({ name }) => name.split('/')[0])) {
    const imagePaths = [];
    for (const scene of areaScenes) {
      try {
        imagePaths.push(...(await captureScene({ browser, demo, scene })));
      } catch (error) {
        console.error(`Scene ${scene.name} failed: ${error.message}`);
        process.exitCode = 1;
      }
    }
    console.log((await writeContactSheets(area, imagePaths)).join('\n'));
  }
  await browser.close();
}

main();
