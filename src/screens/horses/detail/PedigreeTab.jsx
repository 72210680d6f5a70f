import { useSelector } from 'react-redux';
import { CardList, ValueRow } from '../../../components/ui';
import { selectHorse } from '../../../store/horses/selectors';

export function PedigreeTab({ horseId }) {
  const horse = useSelector((state) => selectHorse(state, horseId));
  return (
    <CardList>
      <ValueRow label="Sire" value={horse.sireName ?? 'Unknown'} />
      <ValueRow label="Dam" value={horse.damName ?? 'Unknown'} />
      <ValueRow label="Damsire" value={horse.damsireName ?? 'Unknown'} />
    </CardList>
  );
}
