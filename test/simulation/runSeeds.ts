// Usage: npm run simulate -- [--seeds 5000] [--first 1] [--fake]
import { parseArgs } from 'node:util';
import { runMain } from '@nowlane/server';
import { startFakeBackend, startServerBackend } from '../support/backends';
import { runSimulation } from './simulation';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '5000' },
    first: { type: 'string', default: '1' },
    fake: { type: 'boolean' },
  },
});

runMain(async () => {
  const backend = await (values.fake ? startFakeBackend() : startServerBackend(1));
  const seedCount = Number(values.seeds);
  let failureCount = 0;
  for (let index = 0; index < seedCount; index++) {
    await runSimulation(backend, Number(values.first) + index).catch((error) => {
      failureCount += 1;
      console.error(error.message);
    });
  }
  await backend.close();
  console.log(`${seedCount - failureCount} passed, ${failureCount} failed`);
  if (failureCount > 0) process.exitCode = 1;
});
