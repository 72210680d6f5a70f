import { buildMedia, buildSaleListing } from '../../../test/support/factories';
import { buildSlug, getHorseStatus, listMissingRequirements } from './listings';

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
