import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, Card, Column, IconTile, ProgressBar, Row, Text } from '../../components/ui';
import { useViewState } from '../../hooks/useViewState';
import { selectCursor, selectIsLoaded, selectRecords } from '../../store/records/selectors';

/** The cursor is above 0 once the server has any record, even one that has since left the cache. */
function selectIsUnused(state, collection) {
  return selectCursor(state, collection)?.updatedAt === 0 && selectRecords(state, collection).length === 0;
}

const selectHasOnlyOwner = (state) =>
  selectIsUnused(state, 'invitations') &&
  selectIsLoaded(state, 'members') &&
  selectRecords(state, 'members').length === 1;

const SETUP_STEPS = [
  {
    id: 'horses',
    icon: 'horse-variant',
    title: 'Add your horses',
    message: 'One at a time, or all at once from a spreadsheet.',
    actionTitle: 'Go to Horses',
    route: ['Horses'],
    selectIsPending: (state) => selectIsUnused(state, 'horses'),
  },
  {
    id: 'team',
    icon: 'account-plus-outline',
    title: 'Invite your team',
    message: 'Riders, stable hands and your vet each get their own sign-in.',
    actionTitle: 'Invite someone',
    route: ['InviteMember'],
    selectIsPending: selectHasOnlyOwner,
  },
  {
    id: 'feed',
    icon: 'barley',
    title: 'Write the feeding plan',
    message: 'It becomes a round that the team ticks off, with or without a signal.',
    actionTitle: 'Open the plan',
    route: ['Feed', { mode: 'plan' }],
    selectIsPending: (state) => selectIsUnused(state, 'feedPlanItems'),
  },
  {
    id: 'tasks',
    icon: 'checkbox-marked-circle-outline',
    title: 'Plan the day’s work',
    message: 'Add a daily task once and it comes back every day.',
    actionTitle: 'Add the first task',
    route: ['TaskEdit'],
    selectIsPending: (state) => selectIsUnused(state, 'tasks'),
  },
];

const NO_SKIPPED_IDS = [];

/** The first set-up step that the owner has neither done nor skipped. */
export function SetupCard() {
  const navigation = useNavigation();
  const [skippedIds, setSkippedIds] = useViewState('skippedSetupSteps', NO_SKIPPED_IDS);
  const step = useSelector((state) =>
    SETUP_STEPS.find(({ id, selectIsPending }) => !skippedIds.includes(id) && selectIsPending(state)),
  );

  if (!step) {
    return null;
  }
  const stepNumber = SETUP_STEPS.indexOf(step) + 1;
  const progressText = `Set-up · step ${stepNumber} of ${SETUP_STEPS.length}`;
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={step.icon} size={44} />
          <Column isFlexible>
            <Text variant="overline" color="textMuted">
              {progressText}
            </Text>
            <Text variant="heading">{step.title}</Text>
          </Column>
        </Row>
        <ProgressBar label={progressText} value={stepNumber} total={SETUP_STEPS.length} />
        <Text color="textMuted">{step.message}</Text>
        <Row gap="lg" isWrapping>
          <Button title={step.actionTitle} isCompact onPress={() => navigation.navigate(...step.route)} />
          <Button
            title="Skip this step"
            variant="plain"
            isCompact
            onPress={() => setSkippedIds([...skippedIds, step.id])}
          />
        </Row>
      </Column>
    </Card>
  );
}
