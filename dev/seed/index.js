import { TEST_PASSWORD } from './emulatorAdmin';
import { seedDemoStable } from './demoStable';

async function main() {
  const { accounts, salesPageUrl } = await seedDemoStable({ emailDomain: 'hilltop.example' });
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:`);
  for (const [role, { email }] of Object.entries(accounts)) {
    console.log(`  ${email.padEnd(26)}${role}`);
  }
  console.log(`\nSales page: ${salesPageUrl}\n`);
}

main();
