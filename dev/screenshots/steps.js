/** Opens Horse Detail from the Horses tab, and then `tabName` if it is given. */
export async function openHorse(app, horseName, tabName) {
  await app.openTab('Horses');
  await app.fillField('Search horses', horseName);
  await app.pressText(horseName);
  if (tabName) {
    await app.openTab(tabName);
  }
}
