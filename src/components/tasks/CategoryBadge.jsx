import { TASK_CATEGORY_LABELS } from '../../domain/tasks/schema';
import { Badge } from '../ui';
import { CATEGORY_STYLES } from './categoryStyles';

export function CategoryBadge({ category }) {
  return <Badge label={TASK_CATEGORY_LABELS[category]} tone={CATEGORY_STYLES[category].tone} />;
}
