import { buildHorse, buildSaleListing } from '../../../test/support/factories';
import { buildPedigree } from '../pedigree/tree';
import { buildPublicListing } from './publicListing';

describe('buildPublicListing', () => {
  const horse = buildHorse({
    dateOfBirth: '2018-05-02',
    heightCm: 170,
    colour: 'Grey',
    registrationNumbers: [{ body: 'FEI', number: '104PV85' }],
  });

  function buildPage(fields) {
    const listing = buildSaleListing({ price: 4_800_000, contactPhone: '01632 960123', ...fields });
    return buildPublicListing({
      listing,
      horse,
      pedigree: buildPedigree(horse, () => undefined),
      stableName: 'Hilltop',
      today: '2027-01-09',
    });
  }

  test('the age comes with the year of birth', () => {
    expect(buildPage().attributes[0]).toEqual({ label: 'Born 2018', value: '8 years' });
  });

  test('registration numbers are private by default', () => {
    expect(buildPage().registrations).toEqual([]);
  });

  test('a sold listing hides its price and phone', () => {
    expect(buildPage({ status: 'sold' })).toMatchObject({ priceText: 'On request', contactPhone: null });
  });
});
