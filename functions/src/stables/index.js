import { z } from 'zod';
import { idSchema } from '../../../src/domain/records/fieldSchemas';
import { stableFormSchema } from '../../../src/domain/stables/formSchema';
import { isOwner } from '../../../src/domain/team/roles';
import { defineCallable } from '../common/callable';
import { createStable } from './createStable';
import { deleteStable } from './deleteStable';

export function createStableFunctions({ objectStorage }) {
  return {
    createStable: defineCallable({ schema: stableFormSchema }, createStable),
    deleteStable: defineCallable(
      { schema: z.object({ stableId: idSchema }), isAllowed: isOwner, timeoutSeconds: 3600 },
      (parameters, caller) => deleteStable(parameters, { ...caller, objectStorage }),
    ),
  };
}
