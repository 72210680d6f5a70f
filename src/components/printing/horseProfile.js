import { formatAge } from '../../domain/horses/age';
import { formatHeight } from '../../domain/horses/height';
import { formatMicrochip } from '../../domain/horses/microchip';
import { formatSex, formatShortPedigree } from '../../domain/horses/summary';
import { isSirePath, PATHS_BY_GENERATION } from '../../domain/pedigree/tree';
import { TACK_TYPE_LABELS } from '../../domain/tack/schema';
import { joinDetails } from '../../domain/text/format';
import { formatDate } from '../../domain/time/format';
import { LIGHT_COLORS as COLORS } from '../../theme/tokens';

const STYLES = `
  .subtitle { margin-top: 4px; font-size: 17px; line-height: 24px; }
  .attributes { display: flex; flex-wrap: wrap; gap: 10px 32px; margin-top: 16px; padding: 12px 16px;
    border-radius: 12px; background: ${COLORS.background}; }
  .tree { display: flex; gap: 5px; break-inside: avoid; }
  .generation { flex: 1; display: flex; flex-direction: column; gap: 5px; }
  .ancestor { flex: 1; display: flex; align-items: center; min-height: 36px; padding: 0 12px;
    border-radius: 8px; font-size: 14px; background: ${COLORS.breedingMuted}; }
  .sire { background: ${COLORS.infoMuted}; }
`;

const TEMPLATE = `{{> header}}
<h1>{{name}}</h1>
<p class="subtitle muted">{{shortPedigree}}</p>
<div class="attributes">{{#attributes}}<div><div class="muted">{{label}}</div><b>{{value}}</b></div>{{/attributes}}</div>
<h2>Pedigree · sire above dam</h2>
<div class="tree">
  {{#generations}}
  <div class="generation">
    {{#ancestors}}<div class="ancestor serif {{#isSire}}sire{{/isSire}}">{{ancestorName}}</div>{{/ancestors}}
  </div>
  {{/generations}}
</div>
{{#tables}}
<h2>{{heading}}</h2>
<table>
  {{#rows}}<tr><th class="muted" width="24%">{{label}}</th><td>{{value}}</td></tr>{{/rows}}
</table>
{{/tables}}`;

function toRows(entries) {
  return entries.filter(([, value]) => value).map(([label, value]) => ({ label, value }));
}

export function buildHorseProfile({ horse, pedigree, tackItems, today }) {
  const identificationRows = toRows([
    ['Microchip', horse.microchip && formatMicrochip(horse.microchip)],
    ...horse.registrationNumbers.map(({ body, number }) => [body, number]),
  ]);
  const tackRows = toRows(
    tackItems.map(({ type, description, size }) => [
      TACK_TYPE_LABELS[type],
      joinDetails([description, size]),
    ]),
  );
  const view = {
    name: horse.name,
    shortPedigree: formatShortPedigree(horse),
    attributes: toRows([
      ['Sex', formatSex(horse, today)],
      ['Born', horse.dateOfBirth ? formatDate(horse.dateOfBirth) : horse.birthYear],
      ['Age', formatAge(horse, today)],
      ['Height', horse.heightCm && formatHeight(horse.heightCm)],
      ['Colour', horse.colour],
      ['Breed', horse.breed],
    ]),
    generations: PATHS_BY_GENERATION.map((paths) => ({
      ancestors: paths.map((path) => ({
        ancestorName: pedigree[path].name ?? '–',
        isSire: isSirePath(path),
      })),
    })),
    tables: [
      { heading: 'Identification', rows: identificationRows },
      { heading: 'Tack', rows: tackRows },
    ].filter(({ rows }) => rows.length > 0),
  };
  return {
    title: `${horse.name} profile`,
    documentName: 'Horse profile',
    template: TEMPLATE,
    styles: STYLES,
    view,
  };
}
