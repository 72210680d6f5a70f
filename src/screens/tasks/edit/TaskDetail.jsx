import { useSelector } from 'react-redux';
import { HorseAlertLine } from '../../../components/horses/HorseAlertLine';
import { LinkedHorses } from '../../../components/horses/LinkedHorses';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { CategoryBadge } from '../../../components/tasks/CategoryBadge';
import { CATEGORY_STYLES } from '../../../components/tasks/categoryStyles';
import { useMoveTask } from '../../../components/tasks/useMoveTask';
import { useTaskSummary } from '../../../components/tasks/useTaskSummary';
import {
  Badge,
  Button,
  Card,
  CardList,
  Column,
  IconTile,
  NavigationBar,
  Notice,
  Row,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
  Text,
  ValueRow,
} from '../../../components/ui';
import { getDueDate, getDueTime } from '../../../domain/tasks/dueDates';
import { formatRecurrence } from '../../../domain/tasks/recurrence';
import { TASK_STATUS_LABELS } from '../../../domain/tasks/schema';
import { formatCount, joinDetails, joinNames } from '../../../domain/text/format';
import { formatRelativeDate } from '../../../domain/time/format';
import { useCalendar } from '../../../hooks/useClock';
import { selectHorse, selectHorseName } from '../../../store/horses/selectors';

/** Describes the horses of `horseIds` that have no profile to open: deleted ones by name, unshared ones by count. */
function selectUnlinkedHorsesText(state, horseIds) {
  const unlinkedIds = horseIds.filter((horseId) => !selectHorse(state, horseId));
  const names = unlinkedIds.map((horseId) => selectHorseName(state, horseId)).filter(Boolean);
  const unsharedCount = unlinkedIds.length - names.length;
  return joinNames(
    unsharedCount > 0 ? [...names, `${formatCount(unsharedCount, 'horse')} not shared with you`] : names,
  );
}

function TaskHeading({ task, isOverdue }) {
  return (
    <Card>
      <Column gap="sm">
        <Row gap="md">
          <IconTile {...CATEGORY_STYLES[task.category]} size={56} />
          <Column gap="xs" isFlexible>
            <Text variant="title" role="heading">
              {task.title}
            </Text>
            <Row gap="sm" isWrapping>
              <CategoryBadge category={task.category} />
              {isOverdue && <Badge label="Overdue" tone="danger" />}
            </Row>
          </Column>
        </Row>
        <HorseAlertLine horseIds={task.horseIds} lineCount={6} />
      </Column>
    </Card>
  );
}

function MoveFooter({ task }) {
  const moveTask = useMoveTask();
  const renderButton = (title, status, variant) => (
    <Button title={title} variant={variant} isFlexible onPress={() => moveTask(task, { status })} />
  );
  return (
    <ScreenFooter>
      <Row gap="md" isWrapping>
        {task.status === 'todo'
          ? renderButton('Start', 'inProgress', 'secondary')
          : renderButton('Move to To do', 'todo', 'secondary')}
        {task.status !== 'done' && renderButton('Mark as done', 'done', 'primary')}
      </Row>
    </ScreenFooter>
  );
}

/** A task that the user may read, and perhaps move, but not edit. */
export function TaskDetail({ task }) {
  const { today, timeZone } = useCalendar();
  const { assigneeName, completionText, isOverdue, canMove } = useTaskSummary(task);
  const dueDate = getDueDate(task, timeZone);
  const values = {
    Status: completionText ?? TASK_STATUS_LABELS[task.status],
    Assignee: assigneeName,
    Due: dueDate && joinDetails([formatRelativeDate(dueDate, today), getDueTime(task, timeZone)]),
    Repeats: formatRecurrence(task, today),
    For: useSelector((state) => selectUnlinkedHorsesText(state, task.horseIds)),
  };

  return (
    <Screen footer={canMove && <MoveFooter task={task} />}>
      <NavigationBar title="Task" />
      <SyncBanner />
      <ScreenScrollView>
        <TaskHeading task={task} isOverdue={isOverdue} />
        <CardList>
          {Object.entries(values)
            .filter(([, value]) => value)
            .map(([label, value]) => (
              <ValueRow key={label} label={label} value={value} />
            ))}
        </CardList>
        {task.notes !== null && (
          <Section title="Notes">
            <Card>
              <Text selectable>{task.notes}</Text>
            </Card>
          </Section>
        )}
        <LinkedHorses title="Horses" horseIds={task.horseIds} />
        {!canMove && (
          <Notice icon="lock-outline" message={`Only ${assigneeName} and the manager can move this task.`} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
