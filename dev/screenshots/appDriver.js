/** Returns the steps that a scene uses to reach its screen. Controls are found by role and accessible name. */
export function createAppDriver(page) {
  // Screens lower in the stack stay in the document, and modals come last in it.
  const findLastVisible = (locator) => locator.filter({ visible: true }).last();

  return {
    page,
    press: (name, role = 'button') => findLastVisible(page.getByRole(role, { name, exact: true })).click(),
    pressText: (text) => findLastVisible(page.getByText(text, { exact: true })).click(),
    openTab: (name) => findLastVisible(page.getByRole('tab', { name })).click(),
    fillField: (label, text) => findLastVisible(page.getByLabel(label, { exact: true })).fill(text),
    waitForText: (text) => findLastVisible(page.getByText(text)).waitFor(),
    scrollToText: (text) =>
      findLastVisible(page.getByText(text)).evaluate((element) =>
        element.scrollIntoView({ block: 'center' }),
      ),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
  };
}
