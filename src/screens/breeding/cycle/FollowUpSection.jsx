import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { VisitRow } from '../../../components/tasks/VisitRow';
import { Button, CardList, IconTile, ListRow, Section } from '../../../components/ui';
import { groupByKey } from '../../../domain/arrays';
import { listFollowUps } from '../../../domain/breeding/gestation';
import { isOpenTask } from '../../../domain/tasks/schema';
import { joinNames } from '../../../domain/text/format';
import { formatShortDate } from '../../../domain/time/format';
import { useToday } from '../../../hooks/useClock';
import { useToast } from '../../../hooks/useToast';
import { scheduleFollowUps } from '../../../store/breeding/followUps';
import { selectTask } from '../../../store/tasks/selectors';

const STYLE_BY_KIND = {
  scan: { title: 'Pregnancy scans', icon: 'stethoscope', tone: 'info' },
  flush: { title: 'Flush, if she’s a donor', icon: 'test-tube', tone: 'accent' },
};

function SuggestionRow({ kind, followUps, cycle, today }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { title, icon, tone } = STYLE_BY_KIND[kind];

  function scheduleTasks() {
    dispatch(scheduleFollowUps({ cycle, followUps }));
    showToast({ message: 'Added to the Task Board' });
  }

  return (
    <ListRow
      title={title}
      subtitle={joinNames(followUps.map(({ date }) => formatShortDate(date, today)))}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Button
          title="Schedule"
          label={`Schedule the ${kind === 'scan' ? 'scans' : kind}`}
          variant="tonal"
          isCompact
          onPress={scheduleTasks}
        />
      }
    />
  );
}

/** The cycle's scans and flush that are on the Task Board, and one button for each kind that is not. */
export function FollowUpSection({ details }) {
  const today = useToday();
  const followUps = listFollowUps(details);
  const tasks = useSelector(
    (state) => followUps.map(({ taskId }) => selectTask(state, taskId)),
    shallowEqual,
  );
  const openTasks = tasks.filter((task) => task && isOpenTask(task));
  const unscheduled = followUps.filter(({ date }, index) => !tasks[index] && date >= today);

  if (openTasks.length + unscheduled.length === 0) {
    return null;
  }
  return (
    <Section title="For the Task Board">
      <CardList>
        {openTasks.map((task) => (
          <VisitRow key={task.id} task={task} />
        ))}
        {[...groupByKey(unscheduled, ({ kind }) => kind)].map(([kind, group]) => (
          <SuggestionRow key={kind} kind={kind} followUps={group} cycle={details.cycle} today={today} />
        ))}
      </CardList>
    </Section>
  );
}
