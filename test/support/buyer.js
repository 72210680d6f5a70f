import { launchBrowser } from '../../dev/browser';
import { createRandomEmail } from '../../dev/seed/buildRecord';
import { addCleanup } from './setup/cleanup';

/** Opens `url` in a new Chromium that is not signed in to anything, and returns the page. */
export async function openAsBuyer(url) {
  const browser = await launchBrowser();
  addCleanup(() => browser.close());
  const page = await browser.newPage();
  await page.goto(url);
  return page;
}

/** Fills in and sends the form on a sales `page`, and waits for the answer to load. */
export async function submitEnquiryForm(page, { email = createRandomEmail() } = {}) {
  await page.getByLabel('Your name').fill('Marit de Wit');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Message').fill('Could we try her on Saturday?');
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Send enquiry' }).click()]);
}
