export async function seedSales() {}
