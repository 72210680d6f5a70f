import { createRandomEmail } from '../../dev/seed/buildRecord';
import { listMails, listServerRecords } from '../support/emulatorData';
import { postEnquiry, seedSale } from '../support/sales';
import { waitUntil } from '../support/waitUntil';

function waitForMail({ email }) {
  return waitUntil(() => listMails(email)[0], { intervalMs: 100 });
}

test('an enquiry is stored unread', async () => {
  const { url, stableId } = await seedSale();

  await postEnquiry(url);

  expect(await listServerRecords(stableId, 'enquiries')).toMatchObject([
    { listingId: 'listing', name: 'Marit de Wit', message: 'Is she available?', read: false },
  ]);
});

test('the owner gets a mail that replies to the buyer', async () => {
  const { url, owner } = await seedSale();
  const email = createRandomEmail();

  await postEnquiry(url, { email });

  expect(await waitForMail(owner)).toMatchObject({
    replyTo: email,
    subject: 'Enquiry about Bella from Marit de Wit',
  });
});

test('markup stays text in the mail', async () => {
  const { url, owner } = await seedSale({ stableName: '<i>Hilltop', horseFields: { name: '<i>Bella' } });

  await postEnquiry(url, { name: '<i>Marit', message: '<i>Hello' });

  const { html } = await waitForMail(owner);
  expect(html).toContain('&lt;i&gt;Hello');
  expect(html).not.toContain('<i>');
});

describe('an invalid enquiry', () => {
  let url;

  beforeAll(async () => {
    ({ url } = await seedSale());
  });

  test.each([
    ['Enter your name.', { name: ' ' }],
    ['That doesn’t look like an email address.', { email: 'marit@' }],
    ['Write a message.', { message: '' }],
    ['Use 2,000 characters or fewer.', { message: 'x'.repeat(2001) }],
  ])('gets status 400 and "%s"', async (expectedMessage, fields) => {
    const response = await postEnquiry(url, fields);

    expect([response.status, await response.text()]).toEqual([400, expect.stringContaining(expectedMessage)]);
  });

  test('comes back with its text kept, as text', async () => {
    const response = await postEnquiry(url, { email: '', message: '</textarea>Hello' });

    expect(await response.text()).toContain('&lt;/textarea&gt;Hello</textarea>');
  });
});

test('the sixth enquiry of an hour gets 429, across listings and whatever the letter case', async () => {
  const [firstSale, secondSale] = [await seedSale(), await seedSale()];
  const email = createRandomEmail();
  for (let index = 0; index < 5; index += 1) {
    await postEnquiry(firstSale.url, { email });
  }

  const response = await postEnquiry(secondSale.url, { email: email.toUpperCase() });

  expect([response.status, await response.text()]).toEqual([
    429,
    expect.stringContaining('up to five enquiries an hour'),
  ]);
});

test('20 parallel enquiries from one address store exactly 5', async () => {
  const { url, stableId } = await seedSale();
  const email = createRandomEmail();

  const responses = await Promise.all(Array.from({ length: 20 }, () => postEnquiry(url, { email })));

  expect(await listServerRecords(stableId, 'enquiries')).toHaveLength(5);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(15);
});

test('an enquiry that fills the honeypot is confirmed but not stored', async () => {
  const { url, stableId } = await seedSale();

  const { status } = await postEnquiry(url, { website: 'spam.example' });

  expect([status, await listServerRecords(stableId, 'enquiries')]).toEqual([303, []]);
});

test.each([
  ['sold', 409],
  ['withdrawn', 404],
])('a %s listing rejects an enquiry with status %d', async (listingStatus, expectedStatus) => {
  const { url, stableId } = await seedSale({ listingFields: { status: listingStatus } });

  const { status } = await postEnquiry(url);

  expect([status, await listServerRecords(stableId, 'enquiries')]).toEqual([expectedStatus, []]);
});
