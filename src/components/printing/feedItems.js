import { formatQuantity } from '../../domain/nutrition/amount';
import { FEED_SLOT_LABELS } from '../../domain/nutrition/schema';
import { joinDetails } from '../../domain/text/format';
import { formatDate } from '../../domain/time/format';

export const FEED_ITEMS_TEMPLATE = `{{#items}}
<p class="{{className}}"><b>{{quantity}}</b> {{product}}{{#details}} <small>({{details}})</small>{{/details}}</p>
{{/items}}`;

// A page can be printed in black and white and hang for weeks, so kinds and dates are spelled out.
function buildItemView(item) {
  const className = item.isMedication ? 'medication' : item.kind;
  return {
    className,
    quantity: formatQuantity(item),
    product: item.product,
    details: joinDetails([
      className !== 'feed' && className,
      item.endDate && `until ${formatDate(item.endDate, 'd MMM')}`,
      item.instructions,
    ]),
  };
}

/** Returns `{ slotLabel, items }` for each feed time of `itemsBySlot`. */
export function buildSlotViews(itemsBySlot) {
  return Object.entries(FEED_SLOT_LABELS).map(([slot, slotLabel]) => ({
    slotLabel,
    items: itemsBySlot[slot].map(buildItemView),
  }));
}
