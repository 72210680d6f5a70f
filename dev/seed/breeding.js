export async function seedBreeding() {}
