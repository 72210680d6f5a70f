import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { joinDetails } from '../../domain/text/format';
import { Badge, IconTile, ListRow } from '../ui';
import { CATEGORY_STYLES } from './categoryStyles';
import { useTaskSummary } from './useTaskSummary';

/** A planned vet or farrier task, as a row of a `CardList`. */
export const VisitRow = memo(function VisitRow({ task }) {
  const navigation = useNavigation();
  const { horsesText, dueText, isOverdue } = useTaskSummary(task);
  return (
    <ListRow
      title={task.title}
      subtitle={joinDetails([horsesText, dueText])}
      leading={<IconTile {...CATEGORY_STYLES[task.category]} />}
      trailing={isOverdue && <Badge label="Overdue" tone="danger" />}
      onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}
    />
  );
});
