import { buildEnquiry, buildHorse, buildMedia, buildSaleListing } from '../../../test/support/factories';
import { buildPedigree } from '../pedigree/tree';
import { buildReplyUrl, enquiryFormSchema } from './enquiries';
import { createListingFormSchema, toListingFormValues } from './formSchema';
import { buildSlug, getHorseStatus, listMissingRequirements } from './listings';
import { buildPublicListing } from './publicListing';

const uploadedPhoto = buildMedia({ uploadState: 'uploaded' });

test.each([
  ['nothing', {}, [], ['photo', 'price']],
  ['a price of zero', { price: 0 }, [uploadedPhoto], []],
  ['a price on request', { priceOnRequest: true }, [uploadedPhoto], []],
  ['a pending photo', { price: 1 }, [buildMedia()], ['photo']],
  ['only a video', { price: 1 }, [{ ...uploadedPhoto, kind: 'video' }], ['photo']],
])(
  'the missing requirements of a listing with %s',
  (_description, fields, mediaList, expectedRequirements) => {
    expect(listMissingRequirements(buildSaleListing(fields), mediaList)).toEqual(expectedRequirements);
  },
);

test.each([
  ['Zoë’s Dream II', 'zoes-dream-ii-1a2b'],
  ['<b>/..', 'b-1a2b'],
  ['黒馬', 'horse-1a2b'],
])('the slug of %s is %s', (horseName, expectedSlug) => {
  expect(buildSlug(horseName, '1a2b')).toBe(expectedSlug);
});

test('withdrawing a listing leaves a retired horse retired', () => {
  expect(getHorseStatus('withdrawn', 'retired')).toBe('retired');
});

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

describe('the listing form', () => {
  function listInvalidFields(values, isPublished) {
    const schema = createListingFormSchema({
      isPublished,
      getMedia: (id) => (id === 'uploaded' ? uploadedPhoto : undefined),
    });
    const { error } = schema.safeParse({
      ...toListingFormValues({ currency: 'EUR', mediaIds: [] }),
      ...values,
    });
    return error?.issues.map(({ path }) => path[0]) ?? [];
  }

  test('a draft needs no field', () => {
    expect(listInvalidFields({}, false)).toEqual([]);
  });

  test.each([
    ['price', { mediaIds: ['uploaded'] }],
    ['mediaIds', { mediaIds: ['justPicked'], price: '100' }],
  ])('a published listing cannot lose its %s', (field, values) => {
    expect(listInvalidFields(values, true)).toEqual([field]);
  });

  test.each([
    ['price', 'a lot'],
    ['contactPhone', 'ask Anna'],
    ['description', 'x'.repeat(8001)],
  ])('an invalid %s is reported on its field', (field, value) => {
    expect(listInvalidFields({ [field]: value }, false)).toEqual([field]);
  });
});

describe('enquiries', () => {
  const values = { name: 'Marit', email: 'marit@buyer.example', message: 'Hello' };

  test('a line break counts as one character of a message', () => {
    expect(enquiryFormSchema.parse({ ...values, message: `a\r\n${'b'.repeat(1998)}` }).message).toHaveLength(
      2000,
    );
  });

  test('a name is kept to one line', () => {
    expect(enquiryFormSchema.parse({ ...values, name: 'Marit\r\nde Wit' }).name).toBe('Marit de Wit');
  });

  test('the text of an enquiry adds no header to the reply', () => {
    const { searchParams } = new URL(
      buildReplyUrl(buildEnquiry({ message: 'Tack &bcc=other@buyer.example' }), 'Salt & Pepper'),
    );

    expect([...searchParams.keys()]).toEqual(['subject', 'body']);
  });
});
