import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useHorseOptions } from '../../components/horses/useHorseOptions';
import {
  Button,
  CardList,
  CheckCircle,
  FormCard,
  IconTile,
  ListRow,
  Section,
  SelectField,
} from '../../components/ui';
import { ASSIGNABLE_ROLES, ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../domain/team/roles';
import { selectHorses } from '../../store/horses/selectors';

const TILE_BY_ROLE = {
  member: { icon: 'account-group-outline', tone: 'primary' },
  limited: { icon: 'stethoscope', tone: 'info' },
};

function SharedHorsesField() {
  const { field } = useController({ name: 'sharedHorseIds' });
  const horses = useSelector(selectHorses);
  const options = useHorseOptions(horses);
  const selectedIds = new Set(field.value);
  const isEveryHorseSelected = horses.every(({ id }) => selectedIds.has(id));

  const selectAllButton = horses.length > 1 && (
    <Button
      title={isEveryHorseSelected ? 'Select none' : 'Select all'}
      variant="tonal"
      isCompact
      onPress={() => field.onChange(isEveryHorseSelected ? [] : horses.map(({ id }) => id))}
    />
  );
  return (
    <FormCard>
      <SelectField
        name="sharedHorseIds"
        label="Shared horses"
        placeholder="None yet"
        hint="They can read each horse’s profile, notes and thread. They never see sales, contacts or the stable chat."
        emptyMessage="Add a horse first. You can share it at any time."
        options={options}
        header={selectAllButton}
        isMultiple
      />
    </FormCard>
  );
}

/** The `role` and `sharedHorseIds` of an invitation or a member. */
export function AccessFields() {
  const { field } = useController({ name: 'role' });
  return (
    <>
      <Section title="Role">
        <CardList>
          {ASSIGNABLE_ROLES.map((role) => (
            <ListRow
              key={role}
              role="radio"
              aria-checked={field.value === role}
              label={ROLE_LABELS[role]}
              accessibilityHint={ROLE_DESCRIPTIONS[role]}
              title={ROLE_LABELS[role]}
              subtitle={ROLE_DESCRIPTIONS[role]}
              leading={<IconTile {...TILE_BY_ROLE[role]} />}
              trailing={<CheckCircle isChecked={field.value === role} />}
              hasChevron={false}
              onPress={() => field.onChange(role)}
            />
          ))}
        </CardList>
      </Section>
      {field.value === 'limited' && <SharedHorsesField />}
    </>
  );
}
