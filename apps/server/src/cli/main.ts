#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError, readSettings, type Settings } from '../settings';
import { packagedBuild, serve } from './serve';

const settings = (): Settings => readSettings(process.env);

const program = new Command('ffm')
  .description('Franchise Financial Management. Settings come from environment variables.')
  .version(packagedBuild.version);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => serve(settings()));

try {
  await program.parseAsync();
} catch (error) {
  const isSystemError = error instanceof Error && 'syscall' in error;
  console.error(error instanceof OperatorError || isSystemError ? error.message : error);
  process.exit(1);
}
