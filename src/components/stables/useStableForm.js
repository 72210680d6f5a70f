import { getCalendars } from 'expo-localization';
import { stableFormSchema } from '../../domain/stables/formSchema';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/** Returns the form of `stable`. A new stable starts in the phone's time zone. */
export function useStableForm(stable) {
  return useSchemaForm(stableFormSchema, {
    name: stable?.name ?? '',
    timeZone: stable?.timeZone ?? getCalendars()[0].timeZone,
  });
}
