#!/usr/bin/env node
import { Command } from 'commander';
import { readSettings, type Settings } from '../settings';
import { demo } from './demo';
import { explainFailure } from './failures';
import { backup, move, restore, verify } from './maintenance';
import { printResetLink } from './reset-password';
import { packagedBuild, serve } from './serve';

const SERVE_SETTINGS = `
Main settings, as environment variables:
  HOST, PORT     where to listen (127.0.0.1, 8080)
  DATA_DIR       the folder of the SQLite database (./data)
  DATABASE_URL   a postgres:// address, used instead of SQLite
  PUBLIC_URL     the address that users open

docs/server.md has the rest: TLS, mail, the push relay, limits and logs.`;

const settings = (): Settings => readSettings(process.env);

const program = new Command('ffm')
  .description('Franchise Financial Management. Settings come from environment variables.')
  .version(packagedBuild.version)
  .showHelpAfterError();

program
  .command('serve')
  .description('serve the API and the web app')
  .addHelpText('after', SERVE_SETTINGS)
  .action(() => serve(settings()));

program
  .command('demo')
  .description('serve an invented network, with sales arriving live')
  .option('--lan', 'also serve it to the local network, over plain HTTP')
  .option('--dir <folder>', "the demo's own data folder, erased at each start", 'demo-data')
  .action(demo);

program
  .command('backup <file>')
  .description('write the whole database to one new file, also while the server runs')
  .action((file: string) => backup(settings(), file));

program
  .command('restore <file>')
  .description('load a backup into an empty DATA_DIR or DATABASE_URL')
  .action((file: string) => restore(settings(), file));

program
  .command('verify')
  .description('check the database, and recompute every rollup from its raw rows')
  .action(() => verify(settings()));

program
  .command('move-to-postgres')
  .description('copy the SQLite database in DATA_DIR to the empty one at DATABASE_URL, and verify it')
  .action(() => move(settings()));

program
  .command('reset-password <email>')
  .description("print a link with which the account's owner chooses a new password")
  .action((email: string) => printResetLink(settings(), email));

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
