import { createRulesStable, fetchRuleCoverage, seedDocuments } from '../support/rules';
import { ACCESS_MATRIX, ACTORS } from './accessMatrix';

async function seedCase({ getRecords, getDocuments }, operation) {
  const stable = await createRulesStable(getRecords?.(operation));
  if (getDocuments) {
    await seedDocuments(getDocuments(operation, stable.stableId));
  }
  return stable;
}

async function listAllowedActors(accessCase, operation) {
  const isWrite = !['get', 'list'].includes(operation);
  const allowedActors = [];
  let stable = await seedCase(accessCase, operation);
  for (const userId of ACTORS) {
    if ((await accessCase.operations[operation](stable.actAs(userId), stable.stableId)) === 'allowed') {
      allowedActors.push(userId);
      stable = isWrite ? await seedCase(accessCase, operation) : stable;
    }
  }
  return allowedActors;
}

describe.each(ACCESS_MATRIX)('$name', (accessCase) => {
  test.each(Object.entries(accessCase.allowedActors))(
    '%s is allowed for exactly %j',
    async (operation, expectedActors) => {
      expect(await listAllowedActors(accessCase, operation)).toEqual(expectedActors);
    },
  );
});

test('the matrix has both granted and denied every allow statement', async () => {
  const conditions = await fetchRuleCoverage();

  expect(conditions.filter(({ isGranted, isDenied }) => !isGranted || !isDenied)).toEqual([]);
});
