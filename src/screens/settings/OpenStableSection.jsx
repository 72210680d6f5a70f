import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CardList, ConfirmDialog, Section } from '../../components/ui';
import { formatCount } from '../../domain/text/format';
import { formatTimeZone } from '../../domain/time/timeZones';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectStableMutations } from '../../store/mutations/selectors';
import { selectIsOwner, selectIsOnline, selectIsStaff } from '../../store/session/selectors';
import { leaveStable } from '../../store/stables/thunks';
import { SettingsRow } from './SettingsRow';

const LEAVE_MESSAGE =
  'Your open tasks will become unassigned, and you’ll need a new invitation to come back.';

function LeaveStableRow({ stableName }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const queuedCount = useSelector((state) => selectStableMutations(state).length);
  const [isConfirming, setIsConfirming] = useState(false);
  const [runLeave, isLeaving] = useAsyncAction(() => dispatch(leaveStable()));

  return (
    <>
      <SettingsRow
        title="Leave stable"
        subtitle={isOnline ? undefined : 'Needs a connection'}
        icon="exit-run"
        tone="danger"
        isDisabled={!isOnline || isLeaving}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Leave ${stableName}?`}
        message={
          queuedCount > 0
            ? `${formatCount(queuedCount, 'unsent change')} will not be saved. ${LEAVE_MESSAGE}`
            : LEAVE_MESSAGE
        }
        confirmTitle="Leave"
        isDestructive
        onConfirm={runLeave}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function OpenStableSection({ stable }) {
  const isOwner = useSelector(selectIsOwner);
  const isStaff = useSelector(selectIsStaff);
  return (
    <Section title={stable.name}>
      <CardList>
        {isOwner && (
          <SettingsRow
            title="Name and time zone"
            subtitle={`${formatTimeZone(stable.timeZone)} time`}
            icon="pencil-outline"
            routeName="StableEdit"
          />
        )}
        <SettingsRow
          title="Team"
          subtitle={isOwner ? 'Invite people or transfer ownership' : undefined}
          icon="account-group-outline"
          routeName="Team"
        />
        {isStaff && (
          <SettingsRow title="Import horses" icon="tray-arrow-down" tone="info" routeName="HorseImport" />
        )}
        {isOwner && (
          <SettingsRow title="Export records" icon="tray-arrow-up" tone="info" routeName="Export" />
        )}
        {isOwner ? (
          <SettingsRow
            title="Delete stable"
            icon="trash-can-outline"
            tone="danger"
            routeName="DeleteStable"
          />
        ) : (
          <LeaveStableRow stableName={stable.name} />
        )}
      </CardList>
    </Section>
  );
}
