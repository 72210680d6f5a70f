// A parentage is { sireId, sireName, damId, damName }, which are also the pedigree fields of a horse.
// `getHorse(id)` returns a live horse, so a parent that is deleted or not shared keeps only its copied name.

function buildParentage({ sireId, sireName, damId, damName }, getHorse) {
  const [sire, dam] = [getHorse(sireId), getHorse(damId)];
  return {
    sireId: sire?.id ?? null,
    sireName: sire?.name ?? sireName,
    damId: dam?.id ?? null,
    damName: dam?.name ?? damName,
  };
}

export function getEmbryoParentage(embryo, getHorse) {
  return buildParentage({ ...embryo, damId: embryo.donorMareId, damName: embryo.donorMareName }, getHorse);
}

/** After a transfer the dam is the donor, and unknown without an `embryo`. She is never the recipient. */
export function getCycleParentage({ cycle, embryo }, getHorse) {
  if (embryo) {
    return getEmbryoParentage(embryo, getHorse);
  }
  const damId = cycle.method === 'embryoTransfer' ? null : cycle.mareId;
  return buildParentage(
    { sireId: cycle.stallionId, sireName: cycle.stallionName, damId, damName: null },
    getHorse,
  );
}

/** Returns "Emerald out of Bella". */
export function formatParentage({ sireName, damName }) {
  return `${sireName ?? 'Unknown sire'} out of ${damName ?? 'an unrecorded donor'}`;
}

export function isFoalOf(horse, { damId, damName, sireName, dateOfBirth }) {
  const hasSameParent = damId
    ? horse.damId === damId
    : horse.sireName === sireName && (!damName || horse.damName === damName);
  return horse.dateOfBirth === dateOfBirth && hasSameParent;
}
