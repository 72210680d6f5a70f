import Mustache from 'mustache';
import { LIGHT_COLORS as COLORS } from '../../theme/tokens';

const PAGE_STYLES = `
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 13px/18px Inter, sans-serif; color: ${COLORS.text}; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 16px;
    padding-bottom: 8px; margin-bottom: 18px; border-bottom: 2px solid ${COLORS.primary}; }
  header .serif { font-size: 17px; color: ${COLORS.primary}; }
  h1, .serif { font-family: Fraunces, Georgia, serif; font-weight: 600; }
  h1 { font-size: 38px; line-height: 1.15; }
  h2 { margin: 20px 0 8px; font-size: 11px; letter-spacing: 0.08em; text-transform: uppercase;
    color: ${COLORS.textMuted}; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 6px 8px; text-align: left; vertical-align: top; border-bottom: 1px solid ${COLORS.border}; }
  thead th { background: ${COLORS.surfaceMuted}; }
  .muted { color: ${COLORS.textMuted}; font-weight: 400; }
  .supplement { color: ${COLORS.info}; }
  .medication { color: ${COLORS.danger}; }
`;

const PAGE_TEMPLATE = `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<title>{{title}}</title>
<style>
  {{#fonts}}
  @font-face { font-family: {{family}}; font-weight: {{weight}}; font-display: swap; src: url("{{{url}}}"); }
  {{/fonts}}
  {{{styles}}}
</style>
{{> body}}
</html>`;

const HEADER_TEMPLATE =
  '<header><span class="serif">{{stableName}}</span><span class="muted">{{documentName}} · {{dateText}}</span></header>';

/**
 * Returns the HTML of `document`, which is `{ title, documentName, template, styles, view }`.
 * `pageView` is `{ stableName, dateText, fonts }`. Mustache escapes every value from a user.
 */
export function renderPage({ template, styles, view, ...titles }, pageView) {
  const partials = { body: template, header: HEADER_TEMPLATE };
  return Mustache.render(
    PAGE_TEMPLATE,
    { ...pageView, ...titles, ...view, styles: PAGE_STYLES + styles },
    partials,
  );
}
