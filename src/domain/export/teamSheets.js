import { formatMessageText } from '../chat/mentions';
import { CONTACT_TYPE_LABELS } from '../contacts/schema';
import { toMajorUnits } from '../sales/price';
import { LISTING_STATUS_LABELS } from '../sales/schema';
import { getDueDate, getDueTime } from '../tasks/dueDates';
import { formatRecurrence } from '../tasks/recurrence';
import { TASK_CATEGORY_LABELS, TASK_STATUS_LABELS } from '../tasks/schema';
import { ROLE_LABELS } from '../team/roles';
import { FORMER_MEMBER_NAME } from '../team/schema';
import {
  defineColumn,
  defineInstantColumn,
  defineLabelColumn,
  defineReferenceColumn,
  getRecordTitle,
  HORSE_COLUMN,
} from './columns';

const AUTHOR_COLUMN = defineReferenceColumn('From', 'authorId', 'members');

export const TEAM_SHEETS = [
  {
    name: 'Tasks',
    collection: 'tasks',
    orderField: 'dueAt',
    columns: [
      ['Due', (task, { timeZone }) => getDueDate(task, timeZone)],
      ['Time', (task, { timeZone }) => getDueTime(task, timeZone)],
      defineColumn('Task', 'title'),
      defineReferenceColumn('For', 'horseIds', 'horses'),
      defineLabelColumn('Category', 'category', TASK_CATEGORY_LABELS),
      defineReferenceColumn('Assignee', 'assigneeId', 'members'),
      ['Repeats', (task) => formatRecurrence({ ...task, recurrenceEndDate: null })],
      defineColumn('Until', 'recurrenceEndDate'),
      defineLabelColumn('Status', 'status', TASK_STATUS_LABELS),
      defineInstantColumn('Done', 'completedAt'),
      defineReferenceColumn('Done by', 'completedBy', 'members'),
      defineColumn('Notes', 'notes'),
    ],
  },
  {
    name: 'Listings',
    collection: 'saleListings',
    columns: [
      HORSE_COLUMN,
      defineLabelColumn('Status', 'status', LISTING_STATUS_LABELS),
      ['Price', ({ price, currency }) => price && toMajorUnits(price, currency)],
      defineColumn('Currency', 'currency'),
      defineColumn('On request', 'priceOnRequest'),
      defineInstantColumn('Published', 'publishedAt'),
      defineColumn('Page', 'publicUrl'),
      defineColumn('Location', 'location'),
      defineColumn('Phone', 'contactPhone'),
      defineColumn('Description', 'description'),
    ],
  },
  {
    name: 'Enquiries',
    collection: 'enquiries',
    columns: [
      defineInstantColumn('Received', 'createdAt'),
      [
        'Horse',
        (enquiry, context) =>
          getRecordTitle('horses', context.getRecord('saleListings', enquiry.listingId)?.horseId, context),
      ],
      defineColumn('From', 'name'),
      defineColumn('Email', 'email'),
      defineColumn('Read', 'read'),
      defineColumn('Message', 'message'),
    ],
  },
  {
    name: 'Contacts',
    collection: 'contacts',
    columns: [
      defineColumn('Name', 'name'),
      defineLabelColumn('Type', 'type', CONTACT_TYPE_LABELS),
      defineColumn('Company', 'company'),
      defineColumn('Phone', 'phone'),
      defineColumn('Email', 'email'),
      defineReferenceColumn('Linked horses', 'horseIds', 'horses'),
      defineColumn('Notes', 'notes'),
    ],
  },
  {
    name: 'Team',
    collection: 'members',
    columns: [
      defineColumn('Name', 'displayName'),
      defineLabelColumn('Role', 'role', ROLE_LABELS),
      ['Current member', (member) => member.status === 'active'],
      defineReferenceColumn('Shared horses', 'sharedHorseIds', 'horses'),
    ],
  },
  {
    name: 'Chat',
    collection: 'messages',
    orderField: 'createdAt',
    columns: [
      ['Thread', (message, context) => getRecordTitle('horses', message.horseId, context) ?? 'Stable'],
      defineInstantColumn('Sent', 'createdAt'),
      AUTHOR_COLUMN,
      ['Photo', (message) => message.mediaId !== null],
      [
        'Message',
        ({ text }, context) =>
          formatMessageText(
            text,
            (userId) => getRecordTitle('members', userId, context) ?? FORMER_MEMBER_NAME,
          ),
      ],
    ],
  },
  {
    name: 'Photos and videos',
    collection: 'media',
    columns: [
      defineInstantColumn('Added', 'createdAt'),
      defineColumn('Kind', 'kind'),
      HORSE_COLUMN,
      AUTHOR_COLUMN,
    ],
  },
];
