/**
 * Returns a scene that runs `openScreen(app)` and then presses each of `controls`, which is the name of a
 * button or `[name, role]`. `options` are the other properties of a scene.
 */
export function buildControlScene(openScreen, name, controls = [], options = {}) {
  async function runSteps(app) {
    await openScreen(app);
    for (const control of controls) {
      await app.press(...[control].flat());
    }
  }
  return { name, runSteps, ...options };
}
