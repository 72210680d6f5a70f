import { useDispatch, useSelector } from 'react-redux';
import { useInvitationCheck } from '../../components/team/useInvitationCheck';
import { CardList, CheckCircle, Section } from '../../components/ui';
import { ROLE_LABELS } from '../../domain/team/roles';
import { switchStable } from '../../store/slices/session';
import { selectUserStables } from '../../store/stables/selectors';
import { SettingsRow } from './SettingsRow';

export function StablesSection({ openStableId }) {
  const dispatch = useDispatch();
  const stables = useSelector(selectUserStables);
  const [checkInvitations, isChecking] = useInvitationCheck();

  return (
    <Section title="Your stables">
      <CardList>
        {stables.map(({ id, name, role }) => (
          <SettingsRow
            key={id}
            role="radio"
            aria-checked={id === openStableId}
            title={name}
            subtitle={ROLE_LABELS[role]}
            icon="barn"
            trailing={<CheckCircle isChecked={id === openStableId} />}
            hasChevron={false}
            onPress={() => dispatch(switchStable(id))}
          />
        ))}
        <SettingsRow title="Create another stable" icon="plus" tone="neutral" routeName="AddStable" />
        <SettingsRow
          title="Check for invitations"
          icon="email-outline"
          tone="neutral"
          isDisabled={isChecking}
          onPress={checkInvitations}
        />
      </CardList>
    </Section>
  );
}
