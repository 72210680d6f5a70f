export function createSalesFunctions() {
  return {};
}
