import { DAY_MS, emailSchema, PAID_PLANS, toInstant } from '@nowlane/core';
import * as z from 'zod';
import { parseDatabaseUrl } from '../config/environment';
import { connectClient } from '../database/pool';
import { saveEntitlement } from '../repositories/entitlement.repository';
import { findUserByEmail } from '../repositories/rows.repository';
import { runMain } from '../runMain';

const PLAN_DAYS = { monthly: 31, yearly: 366, lifetime: null, none: null };

const argumentsSchema = z.tuple([emailSchema, z.enum([...PAID_PLANS, 'none'])]);

runMain(async () => {
  const { data } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!data) throw new Error(`Usage: grant-plan EMAIL ${Object.keys(PLAN_DAYS).join('|')}`);
  const [email, plan] = data;
  const dayCount = PLAN_DAYS[plan];
  const activeUntil = dayCount === null ? null : toInstant(Date.now() + dayCount * DAY_MS);

  const client = await connectClient(parseDatabaseUrl(process.env));
  try {
    const user = await findUserByEmail(client, email);
    if (!user) throw new Error(`No account has the address ${email}`);
    await saveEntitlement(client, { userId: user.id, plan, activeUntil, source: 'operator' });
    console.log(`The plan of ${email} is ${plan}${activeUntil ? ` until ${activeUntil}` : ''}.`);
  } finally {
    await client.end();
  }
});
