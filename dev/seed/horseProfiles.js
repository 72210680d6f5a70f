import { getHorseScope } from '../../src/domain/media/scopes';
import { addCalendarDays, toInstant } from '../../src/domain/time/calendar';
import { seedRecords } from './emulatorAdmin';
import { seedPhoto } from './photos';

// Horse id, type, description, size.
const TACK_ROWS = [
  ['bella', 'saddle', 'Brown jump saddle, rack 3', '17.5″ MW'],
  ['bella', 'bridle', 'Havana, flash noseband', 'Full'],
  ['bella', 'bit', 'Loose-ring snaffle with lozenge', '135 mm'],
  ['bella', 'girth', 'Leather stud girth', '130 cm'],
  ['bella', 'rug', 'Navy turnout, 200 g', '6′6″'],
  ['bella', 'rug', 'Green fleece cooler', '6′6″'],
  ['casimir', 'saddle', 'Black monoflap, rack 1', '17″ M'],
  ['casimir', 'bridle', 'Black grackle', 'Full'],
  ['casimir', 'boots', 'Open-front tendon boots', 'L'],
  ['ember', 'saddle', 'General purpose, rack 5', '17″ W'],
  ['ember', 'pad', 'Sheepskin half pad', null],
  ['finnegan', 'bridle', 'Cavesson, rubber reins', 'Cob'],
];

// Horse id, author's role, days ago, clock time, text, other fields.
const NOTE_ROWS = [
  [
    'bella',
    'vet',
    3,
    '15:20',
    'Walk in hand only until Friday. Cold hose the left fore twice a day.',
    { pinned: true, isAlert: true },
  ],
  [
    'bella',
    'stableHand',
    4,
    '07:05',
    'Some heat in the left fore when she came in. Sound in walk.',
    { mediaId: 'bella-note' },
  ],
  ['bella', 'owner', 26, '11:40', 'Teeth done, no sharp edges. Due again in a year.'],
  [
    'casimir',
    'rider',
    2,
    '10:15',
    'Jumped a 1.20 m course from a steady canter. Much straighter off the left rein.',
  ],
  ['casimir', 'owner', 9, '17:30', 'Keep him clean and plaited for viewings on Saturdays.', { pinned: true }],
  ['ember', 'rider', 5, '14:00', 'First hack alone. Looked at the tractor, then walked on.'],
  [
    'finnegan',
    'stableHand',
    40,
    '08:10',
    'Opens his own door. Always use the bottom bolt.',
    { pinned: true },
  ],
];

export function seedTack({ stableId }) {
  const tackItems = TACK_ROWS.map(([horseId, type, description, size]) => ({
    horseId,
    type,
    description,
    size,
  }));
  return seedRecords(stableId, 'tackItems', tackItems);
}

export async function seedNotes({ stableId, today, timeZone, accounts }) {
  await seedPhoto({
    id: 'bella-note',
    stableId,
    scope: getHorseScope('bella'),
    authorId: accounts.stableHand.id,
    colour: 'Bay',
    poseIndex: 3,
  });
  const notes = NOTE_ROWS.map(([horseId, role, dayCount, clockTime, text, fields]) => ({
    horseId,
    authorId: accounts[role].id,
    text,
    createdAt: toInstant(addCalendarDays(today, -dayCount), clockTime, timeZone),
    ...fields,
  }));
  await seedRecords(stableId, 'notes', notes);
}
