import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { HorsesField } from '../../components/horses/HorsesField';
import { CardList, CheckCircle, FormCard, IconTile, ListRow, Section } from '../../components/ui';
import { ASSIGNABLE_ROLES, ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../domain/team/roles';
import { selectHorses } from '../../store/horses/selectors';

const TILE_BY_ROLE = {
  member: { icon: 'account-group-outline', tone: 'primary' },
  limited: { icon: 'stethoscope', tone: 'info' },
};

function SharedHorsesField() {
  return (
    <FormCard>
      <HorsesField
        name="sharedHorseIds"
        label="Shared horses"
        placeholder="None yet"
        hint="They can read each horse’s profile, notes and thread. They never see sales, contacts or the stable chat."
        emptyMessage="Add a horse first. You can share it at any time."
        horses={useSelector(selectHorses)}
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
