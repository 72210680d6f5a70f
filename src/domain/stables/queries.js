export function buildMembershipsQuery({ userId }) {
  return { path: 'members', isCollectionGroup: true, filters: [['userId', '==', userId]] };
}

export function buildOwnedStablesQuery({ userId }) {
  return { path: 'stables', filters: [['ownerId', '==', userId]] };
}

export function buildStableSlugsQuery({ stableId }) {
  return { path: 'publicSlugs', filters: [['stableId', '==', stableId]] };
}
