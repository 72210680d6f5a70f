/** Returns the first label such as "B-26-1" (donor's initial, year, number) that is not in `usedLabels`. */
export function suggestEmbryoLabel({ donorName, date, usedLabels }) {
  const prefix = `${Array.from(donorName)[0].toUpperCase()}-${date.slice(2, 4)}-`;
  let sequenceNumber = 1;
  while (usedLabels.includes(`${prefix}${sequenceNumber}`)) {
    sequenceNumber += 1;
  }
  return `${prefix}${sequenceNumber}`;
}
