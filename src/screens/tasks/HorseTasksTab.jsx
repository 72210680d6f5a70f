import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { TaskRow } from '../../components/tasks/TaskRow';
import { Button, CardList, EmptyState, Row, Section, SkeletonList } from '../../components/ui';
import { sortByKey } from '../../domain/arrays';
import { isOpenTask } from '../../domain/tasks/schema';
import { selectHorse } from '../../store/horses/selectors';
import { selectIsLoaded } from '../../store/records/selectors';
import { selectIsStaff } from '../../store/session/selectors';
import { selectHorseTasks } from '../../store/tasks/selectors';
import { LogTrainingSheet } from './horse/LogTrainingSheet';
import { TaskHistory } from './horse/TaskHistory';
import { useTaskHistory } from './horse/useTaskHistory';

function TaskButtons({ horse }) {
  const navigation = useNavigation();
  const [isLogging, setIsLogging] = useState(false);
  return (
    <Row gap="md" isWrapping>
      <Button
        title="Log training"
        icon="horse-human"
        variant="tonal"
        isFlexible
        onPress={() => setIsLogging(true)}
      />
      <Button
        title="Add a task"
        icon="plus"
        variant="secondary"
        isFlexible
        onPress={() => navigation.navigate('TaskEdit', { initialFields: { horseIds: [horse.id] } })}
      />
      <LogTrainingSheet horse={horse} isVisible={isLogging} onClose={() => setIsLogging(false)} />
    </Row>
  );
}

export function HorseTasksTab({ horseId }) {
  const horse = useSelector((state) => selectHorse(state, horseId));
  const isStaff = useSelector(selectIsStaff);
  const isLoaded = useSelector((state) => selectIsLoaded(state, 'tasks'));
  const horseTasks = useSelector((state) => selectHorseTasks(state, horseId));
  const history = useTaskHistory(horseId);
  const openTasks = sortByKey(horseTasks.filter(isOpenTask), ({ dueAt }) => dueAt ?? 0);

  if (!isLoaded) {
    return <SkeletonList rowCount={3} imageSize={28} />;
  }
  return (
    <>
      {isStaff && <TaskButtons horse={horse} />}
      {openTasks.length > 0 && (
        <Section title="Open">
          <CardList>
            {openTasks.map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
          </CardList>
        </Section>
      )}
      <TaskHistory {...history} />
      {horseTasks.length === 0 && history.request.status === 'loaded' && (
        <EmptyState
          isInline
          icon="checkbox-marked-circle-outline"
          title="No tasks yet"
          message={
            isStaff
              ? `Care and training for ${horse.name} build up a history here.`
              : `Tasks for ${horse.name} appear here when they’re assigned to you.`
          }
        />
      )}
    </>
  );
}
