import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { FetchNotice } from '../../../components/sync/FetchNotice';
import { QueuedBadge } from '../../../components/sync/QueuedBadge';
import { CATEGORY_STYLES } from '../../../components/tasks/categoryStyles';
import { Button, Card, Column, Row, Section, SkeletonList, Text, TimelineItem } from '../../../components/ui';
import { groupByKey } from '../../../domain/arrays';
import { TASK_CATEGORY_LABELS } from '../../../domain/tasks/schema';
import { getShortName, joinDetails } from '../../../domain/text/format';
import { toCalendarDate, toClockTime } from '../../../domain/time/calendar';
import { formatRelativeDate } from '../../../domain/time/format';
import { useCalendar } from '../../../hooks/useClock';
import { selectMemberName } from '../../../store/team/selectors';

const HistoryItem = memo(function HistoryItem({ task, timeZone, isLast }) {
  const navigation = useNavigation();
  const completedByName = useSelector((state) => selectMemberName(state, task.completedBy));
  const details = [
    TASK_CATEGORY_LABELS[task.category],
    getShortName(completedByName),
    toClockTime(task.completedAt, timeZone),
  ];
  return (
    <TimelineItem {...CATEGORY_STYLES[task.category]} isLast={isLast}>
      <Card onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}>
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="bodyStrong">{task.title}</Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(details)}
            </Text>
          </Column>
          <QueuedBadge recordId={task.id} />
        </Row>
        {task.notes !== null && (
          <Text variant="caption" numberOfLines={4}>
            {task.notes}
          </Text>
        )}
      </Card>
    </TimelineItem>
  );
});

/** Shows the result of `useTaskHistory` by day. */
export function TaskHistory({ tasks, request, hasEarlierTasks, showEarlierTasks }) {
  const { today, timeZone } = useCalendar();
  const tasksByDate = groupByKey(tasks, ({ completedAt }) => toCalendarDate(completedAt, timeZone));
  const isLoading = request.status === 'loading';

  return (
    <>
      {[...tasksByDate].map(([date, dayTasks]) => (
        <Section key={date} title={`Done · ${formatRelativeDate(date, today)}`}>
          <Column>
            {dayTasks.map((task) => (
              <HistoryItem key={task.id} task={task} timeZone={timeZone} isLast={task === dayTasks.at(-1)} />
            ))}
          </Column>
        </Section>
      ))}
      {isLoading && <SkeletonList rowCount={1} imageSize={0} />}
      {hasEarlierTasks && !isLoading && (
        <Button title="Show earlier" variant="secondary" onPress={showEarlierTasks} />
      )}
      <FetchNotice request={request} subject="Earlier tasks" />
    </>
  );
}
