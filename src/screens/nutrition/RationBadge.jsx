import { Badge } from '../../components/ui';

const SUPPLEMENT_STYLE = { label: 'Supplement', tone: 'info', icon: 'pill' };
const MEDICATION_STYLE = { label: 'Medication', tone: 'danger', icon: 'medical-bag' };

/** Returns the `label`, `tone` and `icon` that set a plan item or log apart from plain feed, or null. */
export function getRationStyle({ kind, isMedication }) {
  if (kind === 'feed') {
    return null;
  }
  return isMedication ? MEDICATION_STYLE : SUPPLEMENT_STYLE;
}

export function RationBadge({ ration }) {
  const rationStyle = getRationStyle(ration);
  return rationStyle && <Badge {...rationStyle} icon={ration.isMedication ? rationStyle.icon : undefined} />;
}
