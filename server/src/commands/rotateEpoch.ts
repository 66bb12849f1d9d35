import { parseDatabaseUrl } from '../config/environment';
import { connectClient } from '../database/pool';
import { rotateEpoch } from '../repositories/syncIndex.repository';
import { runMain } from '../runMain';

runMain(async () => {
  const client = await connectClient(parseDatabaseUrl(process.env));
  try {
    await rotateEpoch(client, new Date().toISOString());
    console.log('Sync epoch rotated. Each device will resend the rows that the database lacks.');
  } finally {
    await client.end();
  }
});
