import { useSelector } from 'react-redux';
import { Button, Chip, ChipGroup, ChipRow, Section, Sheet } from '../../../components/ui';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { HORSE_STATUS_LABELS } from '../../../domain/horses/schema';
import { EMPTY_HORSE_FILTERS, filterHorseEntries } from '../../../domain/horses/search';
import { formatCount } from '../../../domain/text/format';
import { selectHorseTags } from '../../../store/horses/selectors';

const SEX_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'mare', label: 'Mares' },
  { value: 'gelding', label: 'Geldings' },
  { value: 'stallion', label: 'Stallions' },
];

/** One chip per option of the filter `name`, with the number of `entries` that choosing it would show. */
function OptionChips({ name, options, entries, filters, onChange }) {
  return options.map(({ value, label }) => (
    <Chip
      key={label}
      title={label}
      count={filterHorseEntries(entries, { ...filters, [name]: value }).length}
      isSelected={filters[name] === value}
      onPress={() => onChange({ ...filters, [name]: filters[name] === value ? null : value })}
    />
  ));
}

/** The sex filter, after a removable chip for each other active filter. */
export function HorseFilterChips(filterProps) {
  const { filters, onChange } = filterProps;
  const activeTitles = { status: HORSE_STATUS_LABELS[filters.status], tag: filters.tag };
  return (
    <ChipRow>
      {Object.entries(activeTitles)
        .filter(([, title]) => title)
        .map(([name, title]) => (
          <Chip
            key={name}
            title={title}
            label={`Remove filter ${title}`}
            trailingIcon="close"
            isSelected
            onPress={() => onChange({ ...filters, [name]: null })}
          />
        ))}
      <OptionChips name="sex" options={SEX_OPTIONS} {...filterProps} />
    </ChipRow>
  );
}

function FilterGroups(filterProps) {
  const tags = useSelector(selectHorseTags);
  const groups = [
    { name: 'sex', title: 'Sex', options: SEX_OPTIONS },
    { name: 'status', title: 'Status', options: toOptions(HORSE_STATUS_LABELS) },
    { name: 'tag', title: 'Tag', options: tags.map((tag) => ({ value: tag, label: tag })) },
  ].filter(({ options }) => options.length > 0);
  return groups.map(({ name, title, options }) => (
    <Section key={name} title={title}>
      <ChipGroup>
        <OptionChips name={name} options={options} {...filterProps} />
      </ChipGroup>
    </Section>
  ));
}

export function HorseFilterSheet({ isVisible, onClose, ...filterProps }) {
  const matchCount = filterHorseEntries(filterProps.entries, filterProps.filters).length;

  const footer = (
    <>
      <Button title={`Show ${formatCount(matchCount, 'horse')}`} onPress={onClose} />
      <Button title="Reset" variant="secondary" onPress={() => filterProps.onChange(EMPTY_HORSE_FILTERS)} />
    </>
  );

  return (
    <Sheet isVisible={isVisible} title="Filter horses" footer={footer} onClose={onClose}>
      <FilterGroups {...filterProps} />
    </Sheet>
  );
}
