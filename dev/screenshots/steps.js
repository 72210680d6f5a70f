// A step is `(page, context) => Promise`, a list of steps, or the name of a button to press.
// `context` is the demo stable, plus the `account` of the scene. Controls are found by role and accessible name.
import { renderHorseImage } from '../seed/photos';

// Screens lower in the stack stay in the document, and modals come last in it.
const findLastVisible = (locator) => locator.filter({ visible: true }).last();

export function pressControl(name, role = 'button') {
  return (page) => findLastVisible(page.getByRole(role, { name, exact: true })).click();
}

export function pressRadio(name) {
  return pressControl(name, 'radio');
}

export function openTab(name) {
  return (page) => findLastVisible(page.getByRole('tab', { name })).click();
}

export function fillField(label, text) {
  return (page) => findLastVisible(page.getByLabel(label, { exact: true })).fill(text);
}

export function waitForText(text) {
  return (page) => findLastVisible(page.getByText(text)).waitFor();
}

export function scrollToText(text) {
  return (page) =>
    findLastVisible(page.getByText(text)).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export function setOffline(isOffline = true) {
  return (page) => page.context().setOffline(isOffline);
}

export function stallRequests(urlPattern) {
  return (page) => page.route(urlPattern, () => {});
}

export function abortRequests(urlPattern) {
  return (page) => page.route(urlPattern, (route) => route.abort());
}

/** Opens Horse Detail from the Horses tab, and then `tabName`. */
export function openHorse(horseName, tabName = 'Overview') {
  return [
    openTab('Horses'),
    fillField('Search horses', horseName),
    (page) => findLastVisible(page.getByText(horseName, { exact: true })).click(),
    openTab(tabName),
  ];
}

export function signIn({ email, password }) {
  return [fillField('Email', email), fillField('Password', password), 'Sign in'];
}

/** Presses `buttonName`, and answers the file dialog with `file`: `{ name, mimeType, buffer }`. */
export function pickFile(buttonName, file) {
  return async (page) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressControl(buttonName)(page),
    ]);
    await fileChooser.setFiles(file);
  };
}

export function addPhoto(imageOptions) {
  return async (page) => {
    const file = { name: 'horse.png', mimeType: 'image/png', buffer: await renderHorseImage(imageOptions) };
    await runSteps(page, ['Add a photo', pickFile('Choose from library', file)]);
  };
}

/** Defers `buildSteps(context)` until the scene runs. */
export function deferSteps(buildSteps) {
  return async (page, context) => runSteps(page, await buildSteps(context), context);
}

export async function runSteps(page, steps, context) {
  for (const step of steps.flat(Infinity)) {
    const runStep = typeof step === 'function' ? step : pressControl(step);
    await runStep(page, context);
  }
}
