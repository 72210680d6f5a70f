export async function seedTeam() {}
