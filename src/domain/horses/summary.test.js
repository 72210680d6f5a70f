import { buildHorse } from '../../../test/support/factories';
import { formatHorseSummary, formatShortPedigree } from './summary';

const TODAY = '2027-01-09';

test('a mare under four is summarised as a filly', () => {
  expect(formatHorseSummary(buildHorse({ birthYear: 2024, colour: 'Bay' }), TODAY)).toBe(
    'Filly · 3 yrs · Bay',
  );
});

test('the short pedigree is the sire and the damsire', () => {
  expect(formatShortPedigree({ sireName: 'Cardento', damName: 'Odette', damsireName: 'Voltaire' })).toBe(
    'Cardento × Voltaire',
  );
});
