// The emulator runs any query, but Firestore rejects one that has no index.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import indexConfig from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

// Gives every parameter of a query builder a value, so that its optional filters are present.
const SAMPLE_PARAMETERS = new Proxy(
  { filter: ['horseId', '==', 'bella'] },
  {
    get(samples, name) {
      if (/(At|Count|Size|limit)$/.test(name)) {
        return 1;
      }
      return samples[name] ?? (name.endsWith('Ids') ? ['id'] : '2027-01-09');
    },
  },
);

function listSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => /(?<!\.test)\.jsx?$/.test(name))
    .map((name) => path.join(directory, name));
}

function listQueryBuilders() {
  return listSourceFiles('src/domain')
    .filter((filePath) => path.basename(filePath) === 'queries.js')
    .flatMap((filePath) => Object.entries(require(path.resolve(filePath))))
    .filter(([name]) => /^build\w+Query$/.test(name));
}

/** Returns the fields of the index that `query` needs, as "field mode": equality fields, then sorted ones. */
function listIndexFields({ filters = [], orderBy }) {
  const isEquality = ([, operator]) => EQUALITY_OPERATORS.includes(operator);
  const equalityFields = filters
    .filter(isEquality)
    .map(([field, operator]) => `${field} ${operator === 'array-contains' ? 'CONTAINS' : 'ASCENDING'}`);
  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const sortedClauses = [orderBy, ...filters.filter((filter) => !isEquality(filter))].filter(Boolean);
  return { equalityFields, sortedFields: [...new Set(sortedClauses.map(([field]) => `${field} ${order}`))] };
}

function formatIndex(collectionGroup, queryScope, fields) {
  return `${collectionGroup} ${queryScope}: ${fields.join(', ')}`;
}

/** Returns the index that `query` needs, or null if Firestore's automatic indexes serve it. */
function getRequiredIndex(query) {
  const { equalityFields, sortedFields } = listIndexFields(query);
  const fields = [...equalityFields, ...sortedFields];
  const isAutomatic = !query.isCollectionGroup && (sortedFields.length === 0 || fields.length === 1);
  const queryScope = query.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  return isAutomatic ? null : formatIndex(query.path.split('/').at(-1), queryScope, fields);
}

function listDeclaredIndexes() {
  const formatField = ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`;
  return [
    ...indexConfig.indexes.map(({ collectionGroup, queryScope, fields }) =>
      formatIndex(collectionGroup, queryScope, fields.map(formatField)),
    ),
    ...indexConfig.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
      indexes
        .filter(({ queryScope }) => queryScope === 'COLLECTION_GROUP')
        .map((index) =>
          formatIndex(collectionGroup, index.queryScope, [formatField({ fieldPath, ...index })]),
        ),
    ),
  ];
}

test('firestore.indexes.json declares exactly the indexes that the queries need', () => {
  const requiredIndexes = listQueryBuilders().map(([, buildQuery]) =>
    getRequiredIndex(buildQuery(SAMPLE_PARAMETERS)),
  );

  expect(new Set(listDeclaredIndexes())).toEqual(new Set(requiredIndexes.filter(Boolean)));
});

// An override replaces the automatic indexes of its field.
test('each collection-group override keeps the index for queries on one collection', () => {
  const incompleteOverrides = indexConfig.fieldOverrides.filter(
    ({ ttl, indexes }) => !ttl && !indexes.some(({ queryScope }) => queryScope === 'COLLECTION'),
  );

  expect(incompleteOverrides).toEqual([]);
});

test('no query is declared outside a queries.js and the two SDK adapters', () => {
  const filePaths = [...listSourceFiles('src'), ...listSourceFiles('functions/src')]
    .filter((filePath) => path.basename(filePath) !== 'queries.js')
    .filter((filePath) =>
      /\.where\(|\.collectionGroup\(|\borderBy[:(]|filters: \[/.test(readFileSync(filePath, 'utf8')),
    );

  expect(filePaths).toEqual(['src/services/database.js', 'functions/src/common/documents.js']);
});
