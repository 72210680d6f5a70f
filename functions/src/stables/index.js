import { stableFormSchema } from '../../../src/domain/stables/formSchema';
import { defineCallable } from '../common/callable';
import { createStable } from './createStable';

export function createStableFunctions() {
  return { createStable: defineCallable({ schema: stableFormSchema }, createStable) };
}
