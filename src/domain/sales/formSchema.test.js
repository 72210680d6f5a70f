import { buildMedia } from '../../../test/support/factories';
import { createListingFormSchema, toListingFormValues } from './formSchema';

const uploadedPhoto = buildMedia({ uploadState: 'uploaded' });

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
