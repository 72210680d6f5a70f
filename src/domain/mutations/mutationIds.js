// A mutation id starts with the id of the app installation that made it.

export function buildMutationId(clientId, randomId) {
  return `${clientId}.${randomId.slice(-12)}`;
}

export function isSameClient(firstMutationId, secondMutationId) {
  return firstMutationId.split('.')[0] === secondMutationId.split('.')[0];
}
