import { ROLE_LABELS } from '../../domain/team/roles';
import { Badge } from '../ui';

const TONE_BY_ROLE = { owner: 'primary', member: 'neutral', limited: 'info' };

export function RoleBadge({ role }) {
  return <Badge label={ROLE_LABELS[role]} tone={TONE_BY_ROLE[role]} />;
}
