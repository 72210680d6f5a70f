// The XML parts of an xlsx file (ECMA-376).
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XLSX_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;
export const SHEET_END = '</sheetData></worksheet>';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');
const COLUMN_NAMES = [...COLUMN_LETTERS, ...COLUMN_LETTERS.map((letter) => `A${letter}`)];

// Indexes of `cellXfs`. Number format 49 is text, so a cell stays text even when someone edits it.
const TEXT_STYLE = 1;
const HEADING_STYLE = 2;
const STYLES = `<styleSheet xmlns="${MAIN_NAMESPACE}">
<fonts><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders><border/></borders>
<cellStyleXfs><xf numFmtId="0" fontId="0"/></cellStyleXfs>
<cellXfs><xf numFmtId="0" fontId="0"/><xf numFmtId="49" fontId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="1" applyFont="1"/></cellXfs>
<cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const ENTITY_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// XML cannot hold control characters. xlsx writes them as "_x0007_", so text of that form is escaped too.
const RESERVED_PATTERN = /[&<>]|[^\t\n -\ufffd]|_(?=x[\da-f]{4}_)/gi;

function escapeText(text) {
  return text.replace(
    RESERVED_PATTERN,
    (character) =>
      ENTITY_BY_CHARACTER[character] ?? `_x${character.charCodeAt(0).toString(16).padStart(4, '0')}_`,
  );
}

function buildCellXml(value, address, style) {
  if (typeof value === 'number') {
    return `<c r="${address}"><v>${value}</v></c>`;
  }
  return value ? `<c r="${address}" s="${style}" t="inlineStr"><is><t>${escapeText(value)}</t></is></c>` : '';
}

export function buildRowXml(values, rowNumber, style = TEXT_STYLE) {
  const cells = values.map((value, index) => buildCellXml(value, COLUMN_NAMES[index] + rowNumber, style));
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

/** Returns a sheet up to its row of `headings`, which stays in view. */
export function buildSheetStart({ headings, columnWidths }) {
  const columns = columnWidths.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}"><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${columns.join('')}</cols><sheetData>${buildRowXml(headings, 1, HEADING_STYLE)}`;
}

function buildRelationships(parts) {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join('')}</Relationships>`;
}

function buildContentTypes(parts) {
  const overrides = parts.map(
    ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
${overrides.join('')}</Types>`;
}

/** Returns the XML of every file except the sheets, by path. */
export function buildPackageFiles(sheetNames) {
  const parts = [
    ...sheetNames.map((_, index) => ({ type: 'worksheet', path: `worksheets/sheet${index + 1}.xml` })),
    { type: 'styles', path: 'styles.xml' },
  ];
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const xmlByPath = {
    '[Content_Types].xml': buildContentTypes([{ type: 'sheet.main', path: 'workbook.xml' }, ...parts]),
    '_rels/.rels': buildRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/_rels/workbook.xml.rels': buildRelationships(parts),
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/styles.xml': STYLES,
  };
  return Object.fromEntries(Object.entries(xmlByPath).map(([path, xml]) => [path, XML_DECLARATION + xml]));
}
