import { onDocumentUpdated } from 'firebase-functions/firestore';
import { z } from 'zod';
import { defineCallable } from '../common/callable';
import { deleteAccount } from './deleteAccount';
import { copyDisplayName } from './displayName';

export function createAccountFunctions() {
  return {
    deleteAccount: defineCallable({ schema: z.object({}) }, deleteAccount),
    copyDisplayName: onDocumentUpdated({ document: 'users/{userId}', retry: true }, ({ params }) =>
      copyDisplayName(params.userId),
    ),
  };
}
