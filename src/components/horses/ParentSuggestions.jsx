import { useSelector } from 'react-redux';
import { formatHorseSummary } from '../../domain/horses/summary';
import { toSearchKey } from '../../domain/text/search';
import { useToday } from '../../hooks/useClock';
import { selectParentCandidates } from '../../store/pedigree/selectors';
import { CardList, Icon, ListRow } from '../ui';
import { HorseThumbnail } from './HorseThumbnail';

const MAX_SUGGESTION_COUNT = 3;

/** The stable's horses that match `query` and can be the parent of `horseId` on `side`. */
export function ParentSuggestions({ horseId, side, query, onSelect }) {
  const today = useToday();
  const candidates = useSelector((state) => selectParentCandidates(state, horseId, side));
  const queryKey = toSearchKey(query);
  const matches = candidates
    .filter(({ nameKey }) => nameKey.includes(queryKey))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (queryKey === '' || matches.length === 0) {
    return null;
  }
  return (
    <CardList>
      {matches.map(({ horse }) => (
        <ListRow
          key={horse.id}
          label={`Link ${horse.name}`}
          title={horse.name}
          titleVariant="horseNameSmall"
          subtitle={formatHorseSummary(horse, today)}
          leading={<HorseThumbnail horseId={horse.id} size={40} />}
          trailing={<Icon name="link-variant-plus" color="primary" />}
          hasChevron={false}
          onPress={() => onSelect({ name: horse.name, horseId: horse.id })}
        />
      ))}
    </CardList>
  );
}
