import { useMemo, useState } from 'react';
import { Button, CardList, Column, ListRow, Sheet, Text } from '../../../components/ui';
import { formatQuantity } from '../../../domain/nutrition/amount';
import { sumProducts } from '../../../domain/nutrition/products';
import { FEED_SLOT_LABELS } from '../../../domain/nutrition/schema';
import { formatCount, joinDetails } from '../../../domain/text/format';
import { getRationStyle } from '../RationBadge';

function TotalsList({ feedings }) {
  const totals = useMemo(() => sumProducts(feedings.flatMap(({ items }) => items)), [feedings]);
  return (
    <CardList>
      {totals.map(({ item, horseCount, quantities }) => (
        <ListRow
          key={item.id}
          title={item.product}
          titleColor={getRationStyle(item)?.tone}
          subtitle={joinDetails([getRationStyle(item)?.label, formatCount(horseCount, 'horse')])}
          trailing={
            <Column align="flex-end">
              {quantities.map((quantity, index) => (
                <Text key={quantity.unit} variant="heading">
                  {index > 0 && '+ '}
                  {formatQuantity(quantity)}
                </Text>
              ))}
            </Column>
          }
        />
      ))}
    </CardList>
  );
}

/** Opens the total of each product in `feedings`, for whoever makes up the buckets. */
export function TotalsButton({ feedings, slot }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button title="Totals" variant="tonal" isCompact onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={`${FEED_SLOT_LABELS[slot]} totals`} onClose={() => setIsOpen(false)}>
        <TotalsList feedings={feedings} />
      </Sheet>
    </>
  );
}
