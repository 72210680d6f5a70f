import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useHorseOptions } from '../../../components/horses/useHorseOptions';
import { Chip, ChipRow, IconTile, OptionSheet } from '../../../components/ui';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { formatPeriod, PERIOD_LABELS, UNASSIGNED } from '../../../domain/tasks/filters';
import { getShortName } from '../../../domain/text/format';
import { useToday } from '../../../hooks/useClock';
import { selectHorseName, selectHorses } from '../../../store/horses/selectors';
import { selectIsStaff } from '../../../store/session/selectors';
import { selectMemberName } from '../../../store/team/selectors';
import { useAssigneeOptions } from '../useAssigneeOptions';

const PERIOD_OPTIONS = toOptions(PERIOD_LABELS);
const ANYONE_OPTION = {
  value: null,
  label: 'Anyone',
  leading: <IconTile icon="account-group-outline" size={34} isRound />,
};
const ALL_HORSES_OPTION = { value: null, label: 'All horses', leading: <IconTile icon="horse" size={40} /> };

function FilterChip({ name, title, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        title={title}
        label={`${name}: ${title}`}
        trailingIcon="chevron-down"
        isSelected={sheetProps.value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isVisible={isOpen} title={name} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}

function AssigneeChip({ value, onChange }) {
  const assigneeOptions = useAssigneeOptions(UNASSIGNED);
  const options = useMemo(() => [ANYONE_OPTION, ...assigneeOptions], [assigneeOptions]);
  const name = useSelector((state) => (value === UNASSIGNED ? 'Unassigned' : selectMemberName(state, value)));
  const title = value ? getShortName(name) : ANYONE_OPTION.label;
  return <FilterChip name="Assignee" title={title} options={options} value={value} onChange={onChange} />;
}

function HorseChip({ value, onChange }) {
  const horseOptions = useHorseOptions(useSelector(selectHorses));
  const options = useMemo(() => [ALL_HORSES_OPTION, ...horseOptions], [horseOptions]);
  const name = useSelector((state) => selectHorseName(state, value) ?? 'One horse');
  const title = value ? name : ALL_HORSES_OPTION.label;
  return <FilterChip name="Horse" title={title} options={options} value={value} onChange={onChange} />;
}

export function BoardFilters({ filters, onChange }) {
  const today = useToday();
  const isStaff = useSelector(selectIsStaff);
  return (
    <ChipRow>
      <FilterChip
        name="Date"
        title={formatPeriod(filters.period, today)}
        options={PERIOD_OPTIONS}
        value={filters.period}
        onChange={(period) => onChange({ period })}
      />
      {isStaff && (
        <AssigneeChip value={filters.assigneeId} onChange={(assigneeId) => onChange({ assigneeId })} />
      )}
      <HorseChip value={filters.horseId} onChange={(horseId) => onChange({ horseId })} />
    </ChipRow>
  );
}
