import { FEED_SLOT_LABELS } from '../../domain/nutrition/schema';
import { buildSlotViews, FEED_ITEMS_TEMPLATE } from './feedItems';

const LINES_PER_PAGE = 60;
const CHARACTERS_PER_CELL_LINE = 21;
const CHARACTERS_PER_NAME_LINE = 11;

const STYLES = `
  table { font-size: 11px; line-height: 15px; }
  th.serif { font-size: 14px; }
  th small { display: block; font: 11px/15px Inter, sans-serif; }
  section + section { break-before: page; page-break-before: always; }
`;

const TEMPLATE = `{{#pages}}
<section>
  {{> header}}
  <table>
    <thead><tr><th width="16%">Horse</th>{{#slotLabels}}<th>{{.}}</th>{{/slotLabels}}</tr></thead>
    {{#rows}}
    <tr>
      <th class="serif">{{name}}<small class="muted">{{stallName}}</small></th>
      {{#slots}}<td>${FEED_ITEMS_TEMPLATE}</td>{{/slots}}
    </tr>
    {{/rows}}
  </table>
</section>
{{/pages}}`;

function estimateLineCount({ name, slots }) {
  const countItemLines = ({ quantity, product, details }) =>
    Math.ceil(`${quantity} ${product} ${details}`.length / CHARACTERS_PER_CELL_LINE);
  const cellLineCounts = slots.map(({ items }) => items.reduce((sum, item) => sum + countItemLines(item), 0));
  const nameAndStallLineCount = Math.ceil(name.length / CHARACTERS_PER_NAME_LINE) + 1;
  // The cell padding takes about one more line.
  return Math.max(nameAndStallLineCount, ...cellLineCounts) + 1;
}

/** WebKit does not repeat a table's header on later pages, so each page gets its own table. */
function paginateRows(rows) {
  const pages = [{ rows: [], lineCount: 0 }];
  for (const row of rows) {
    const lineCount = estimateLineCount(row);
    if (pages.at(-1).rows.length > 0 && pages.at(-1).lineCount + lineCount > LINES_PER_PAGE) {
      pages.push({ rows: [], lineCount: 0 });
    }
    pages.at(-1).rows.push(row);
    pages.at(-1).lineCount += lineCount;
  }
  return pages;
}

/** `feedRound` holds `{ horse, itemsBySlot }` in stall order. */
export function buildFeedChart(feedRound) {
  const rows = feedRound.map(({ horse, itemsBySlot }) => ({
    name: horse.name,
    stallName: horse.stallName,
    slots: buildSlotViews(itemsBySlot),
  }));
  const view = { slotLabels: Object.values(FEED_SLOT_LABELS), pages: paginateRows(rows) };
  return { title: 'Feed chart', documentName: 'Feed chart', template: TEMPLATE, styles: STYLES, view };
}
