import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  CardHeader,
  CardList,
  Column,
  IconTile,
  ListRow,
  ProgressBar,
  Text,
} from '../../components/ui';
import { sortByKey } from '../../domain/arrays';
import { getTaskProgress } from '../../domain/tasks/board';
import { UNASSIGNED } from '../../domain/tasks/filters';
import {
  selectPeriodTasks,
  selectTaskProgressByAssignee,
  selectTodayTasks,
  selectUnassignedTaskCount,
} from '../../store/tasks/selectors';
import { selectMemberName } from '../../store/team/selectors';
import { useOpenTaskBoard } from './useOpenTaskBoard';

const MAX_MEMBER_COUNT = 5;

function MemberProgressRow({ userId, doneCount, totalCount, onPress }) {
  const name = useSelector((state) => selectMemberName(state, userId));
  const progressText = `${doneCount} of ${totalCount} done`;
  return (
    <ListRow
      title={name}
      label={`${name}, ${progressText}`}
      leading={<Avatar name={name} size={38} />}
      trailing={
        <Column gap="xs" style={styles.progress}>
          <Text variant="caption" color="textMuted" align="right">
            {progressText}
          </Text>
          <ProgressBar label={progressText} value={doneCount} total={totalCount} />
        </Column>
      }
      onPress={onPress}
    />
  );
}

/** The owner's view of the day: what is overdue or unassigned, and who has the most left to do. */
export function TeamCard({ today }) {
  const openTaskBoard = useOpenTaskBoard();
  const { doneCount, totalCount } = getTaskProgress(useSelector((state) => selectTodayTasks(state, today)));
  const progressByAssignee = useSelector((state) => selectTaskProgressByAssignee(state, today));
  const overdueCount = useSelector((state) => selectPeriodTasks(state, today, 'overdue').length);
  const unassignedCount = useSelector((state) => selectUnassignedTaskCount(state, today));
  const memberEntries = sortByKey(
    [...progressByAssignee].filter(([userId]) => userId !== null),
    ([, progress]) => progress.doneCount - progress.totalCount,
  );

  if (totalCount === 0) {
    return null;
  }
  return (
    <CardList>
      <CardHeader
        title="The team"
        actionTitle={`${doneCount} of ${totalCount} done`}
        onAction={openTaskBoard}
      />
      {overdueCount > 0 && (
        <ListRow
          title={`${overdueCount} overdue`}
          titleColor="danger"
          leading={<IconTile icon="clock-alert-outline" tone="danger" />}
          onPress={() => openTaskBoard({ period: 'overdue' })}
        />
      )}
      {unassignedCount > 0 && (
        <ListRow
          title={`${unassignedCount} unassigned`}
          leading={<IconTile icon="account-question-outline" tone="accent" />}
          onPress={() => openTaskBoard({ assigneeId: UNASSIGNED })}
        />
      )}
      {memberEntries.slice(0, MAX_MEMBER_COUNT).map(([userId, progress]) => (
        <MemberProgressRow
          key={userId}
          userId={userId}
          {...progress}
          onPress={() => openTaskBoard({ assigneeId: userId })}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({ progress: { minWidth: 84 } });
