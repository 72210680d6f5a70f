import { Badge } from '../../components/ui';
import { LISTING_STATUS_LABELS } from '../../domain/sales/schema';

const BADGE_PROPS_BY_STATUS = { published: { tone: 'primary', icon: 'earth' }, sold: { tone: 'accent' } };

export function ListingStatusBadge({ status }) {
  return <Badge label={LISTING_STATUS_LABELS[status]} {...BADGE_PROPS_BY_STATUS[status]} />;
}
