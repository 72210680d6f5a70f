import { getSharedHorseScope } from '../records/scopes';
import { channelSchema, messageSchema } from './schema';

export const messages = {
  schema: messageSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['channel', 'horseId', 'authorId'],
  partitionField: 'channel',
  isLoadedOnDemand: true,
  serverTimeFields: ['createdAt'],
};

export const channels = {
  schema: channelSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['horseId'],
};
