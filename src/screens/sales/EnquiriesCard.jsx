export function EnquiriesCard() {
  return null;
}
