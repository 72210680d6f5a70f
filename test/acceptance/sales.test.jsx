import { screen } from '@testing-library/react-native';
import { createFakeMediaStore } from '../../dev/fakes/mediaStore';
import { openHorse, pressControl, signInThroughScreens } from '../support/app';
import { openAsBuyer, submitEnquiryForm } from '../support/buyer';
import { openEmulatorApp } from '../support/emulatorApp';
import { seedRecords, seedStable } from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { buildHorse, buildSaleListing } from '../support/factories';
import { fetchText, seedSale } from '../support/sales';

test('check 9: a draft is published once it has a photo, and its page loads without sign-in', async () => {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'horses', [buildHorse()]);
  await seedRecords(stableId, 'saleListings', [buildSaleListing({ price: 4_800_000 })]);
  const device = await createEmulatorDevice();
  device.services.mediaStore = createFakeMediaStore(device.services);
  await signInThroughScreens(device, owner);
  await openHorse('Bella', 'Sale');
  expect(await screen.findByLabelText('An uploaded photo: Missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

  await pressControl('Edit listing');
  await pressControl('Add a photo or video');
  await pressControl('Choose from library');
  await screen.findByRole('button', { name: 'Photo 1' });
  await pressControl('Save');
  await pressControl('Publish');

  const page = await openAsBuyer((await screen.findByText(/^http/)).props.children);
  expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe('Bella');
  const photoPath = await page.getByRole('img', { name: 'Bella' }).getAttribute('src');
  expect(await fetchText(new URL(photoPath, page.url()))).toBe('file content');
});

test('check 10: a visitor’s enquiry appears unread in Sales', async () => {
  const { url, owner } = await seedSale();
  await openEmulatorApp(owner);
  await pressControl('Sales');

  await submitEnquiryForm(await openAsBuyer(url));

  expect(await screen.findByRole('button', { name: 'Unread enquiry from Marit de Wit' })).toBeOnTheScreen();
});
