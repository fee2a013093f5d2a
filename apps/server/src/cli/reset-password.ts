import { EventEmitter } from 'node:events';
import { emailSchema, RESET_MINUTES } from '@ffm/models';
import { resetUrlOf, startReset } from '../auth/password-changes';
import { migrateDatabase } from '../database/migrate';
import { OperatorError, type Settings } from '../settings';
import { createTaskRunner } from '../workers/runner';
import { requireDatabase } from './maintenance';

export async function printResetLink(settings: Settings, address: string): Promise<void> {
  const { data: email } = emailSchema.safeParse(address);
  requireDatabase(settings);
  await migrateDatabase(settings);
  const runner = createTaskRunner(settings, new EventEmitter());
  try {
    const reset = email && (await runner.run(startReset, { email }));
    if (!reset) throw new OperatorError(`No account has the address ${address}.`);
    console.log(`Give this link to ${email}. It works once, within ${RESET_MINUTES} minutes.`);
    console.log(resetUrlOf(settings, reset.token));
  } finally {
    await runner.close();
  }
}
