import { seedRecords } from './emulatorAdmin';

const CONTACTS = [
  {
    name: 'Piet Lammers',
    type: 'serviceProvider',
    company: 'Lammers Farriery',
    phone: '+44 7700 900 412',
    email: 'piet@farriery.example',
    notes: 'Comes on Tuesdays. Needs a day’s notice for remedial shoes.',
    horseIds: ['casimir', 'gatsby'],
  },
  {
    name: 'Dr Okafor',
    type: 'serviceProvider',
    company: 'Vale Equine Vets',
    phone: '+44 1632 960 204',
    email: 'surgery@vale-equine.example',
    notes: 'The same number reaches the duty vet out of hours.',
    horseIds: ['bella', 'ember'],
  },
  {
    name: 'Harriet Cole',
    type: 'client',
    phone: '+44 7700 900 158',
    email: 'harriet@cole.example',
    notes: 'Owns Kestrel. Likes a video after each lesson.',
    horseIds: ['kestrel'],
  },
  {
    name: 'James Ashworth',
    type: 'client',
    company: 'Ashworth Syndicate',
    phone: '+44 7700 900 873',
    horseIds: ['finnegan'],
  },
  { name: 'Greenacre Feeds', type: 'supplier', phone: '+44 1632 960 771', email: 'orders@greenacre.example' },
  { name: 'Owen Pryce', type: 'supplier', company: 'Pryce Hay & Straw', phone: '+44 7700 900 336' },
  { name: 'Tom Mercer', type: 'team', phone: '+44 7700 900 629' },
  { name: 'Vale Riding Club', type: 'other', email: 'entries@vale-rc.example' },
];

export function seedContacts({ stableId }) {
  return seedRecords(stableId, 'contacts', CONTACTS);
}
