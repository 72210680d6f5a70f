import { SegmentedField } from '../../../components/ui';
import { EMBRYO_AGES_IN_DAYS } from '../../../domain/breeding/formSchema';

const AGE_OPTIONS = EMBRYO_AGES_IN_DAYS.map((value) => ({ value, label: String(value) }));

export function EmbryoAgeField() {
  return (
    <SegmentedField
      name="ageDays"
      label="Age in days at the flush"
      hint="The due date after a transfer depends on this."
      options={AGE_OPTIONS}
    />
  );
}
