import { formatHorseSummary, formatShortPedigree } from '../../domain/horses/summary';
import { groupBySlot, isItemActive } from '../../domain/nutrition/plan';
import { joinDetails } from '../../domain/text/format';
import { LIGHT_COLORS as COLORS } from '../../theme/tokens';
import { buildSlotViews, FEED_ITEMS_TEMPLATE } from './feedItems';

const STYLES = `
  h1 { font-size: 72px; }
  h2 { margin-top: 28px; font-size: 14px; }
  main { font-size: 20px; line-height: 29px; }
  th, td { padding: 12px 0; }
  .note { margin-top: 14px; padding: 14px 18px; border-radius: 14px; white-space: pre-wrap;
    background: ${COLORS.accentMuted}; break-inside: avoid; }
  .alert { border: 2px solid ${COLORS.danger}; background: ${COLORS.dangerMuted}; }
`;

const TEMPLATE = `{{> header}}
<main>
  <h1>{{name}}</h1>
  <p class="muted">{{summary}}</p>
  {{#notes}}<p class="note {{#isAlert}}alert{{/isAlert}}">{{#isAlert}}<b>Alert: </b>{{/isAlert}}{{text}}</p>{{/notes}}
  <h2>Feed</h2>
  <table>
    {{#slots}}<tr><th class="serif" width="24%">{{slotLabel}}</th><td>${FEED_ITEMS_TEMPLATE}</td></tr>{{/slots}}
  </table>
  {{^slots}}<p class="muted">No feed plan</p>{{/slots}}
</main>`;

export function buildStallCard({ horse, feedItems, pinnedNotes, today }) {
  const itemsBySlot = groupBySlot(feedItems.filter((item) => isItemActive(item, today)));
  const view = {
    name: horse.name,
    summary: joinDetails([horse.stallName, formatHorseSummary(horse, today), formatShortPedigree(horse)]),
    notes: pinnedNotes,
    slots: buildSlotViews(itemsBySlot).filter(({ items }) => items.length > 0),
  };
  return {
    title: `${horse.name} stall card`,
    documentName: 'Stall card',
    template: TEMPLATE,
    styles: STYLES,
    view,
  };
}
