import { Button, EmptyState, ScreenList } from '../../../components/ui';
import { EmbryoCard } from '../EmbryoCard';

const renderEmbryo = ({ item }) => <EmbryoCard embryo={item} />;

/** `onAdd` is undefined for a user who may not add an embryo. */
export function EmbryoList({ embryos, onAdd }) {
  if (embryos.length === 0) {
    return (
      <EmptyState
        icon="dna"
        tone="breeding"
        title="No embryos yet"
        message="Embryos appear here when a flush is recorded in a donor’s cycle."
      >
        {onAdd && <Button title="Add a bought embryo" icon="plus" onPress={onAdd} />}
      </EmptyState>
    );
  }
  return <ScreenList data={embryos} renderItem={renderEmbryo} />;
}
