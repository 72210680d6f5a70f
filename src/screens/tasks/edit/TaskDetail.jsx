import { useSelector } from 'react-redux';
import { HorseAlertLine } from '../../../components/horses/HorseAlertLine';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { CategoryBadge } from '../../../components/tasks/CategoryBadge';
import { useMoveTask } from '../../../components/tasks/useMoveTask';
import { useTaskSummary } from '../../../components/tasks/useTaskSummary';
import {
  Badge,
  Button,
  Card,
  CardList,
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
import { formatRecurrence } from '../../../domain/tasks/recurrence';
import { TASK_STATUS_LABELS } from '../../../domain/tasks/schema';
import { joinNames } from '../../../domain/text/format';
import { useToday } from '../../../hooks/useClock';
import { selectHorseName } from '../../../store/horses/selectors';

function selectHorseNames(state, horseIds) {
  const names = horseIds.map((horseId) => selectHorseName(state, horseId)).filter(Boolean);
  const unsharedCount = horseIds.length - names.length;
  return joinNames(unsharedCount > 0 ? [...names, `${unsharedCount} not shared with you`] : names);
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
  const today = useToday();
  const { assigneeName, dueText, completionText, isOverdue, canMove } = useTaskSummary(task);
  const values = {
    Status: completionText ?? TASK_STATUS_LABELS[task.status],
    Horses: useSelector((state) => selectHorseNames(state, task.horseIds)),
    Assignee: assigneeName,
    Due: dueText,
    Repeats: formatRecurrence(task, today),
  };

  return (
    <Screen footer={canMove && <MoveFooter task={task} />}>
      <NavigationBar title="Task" />
      <SyncBanner />
      <ScreenScrollView>
        <Text variant="title" role="heading">
          {task.title}
        </Text>
        <Row gap="sm">
          <CategoryBadge category={task.category} />
          {isOverdue && <Badge label="Overdue" tone="danger" />}
        </Row>
        <HorseAlertLine horseIds={task.horseIds} lineCount={6} />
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
        {!canMove && (
          <Notice icon="lock-outline" message={`Only ${assigneeName} and the manager can move this task.`} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
