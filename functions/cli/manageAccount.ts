import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { eraseAccount, listPendingDeletionIds, startAccountDeletion } from '../src/account/accountDeletion';
import { resolveUserId, setAccountStatus, setCuratorClaim } from '../src/account/operatorActions';
import type { AdminServices } from '../src/dependencies';

const USAGE = `Usage: npx tsx functions/cli/manageAccount.ts --project PROJECT_ID COMMAND

USER is an e-mail address or a store slug.

  suspend USER          Block the account's writes, assistant and store
  reactivate USER       Lift a suspension
  grant-curator USER    Allow catalog imports
  revoke-curator USER   Forbid catalog imports
  delete USER --force   Erase the account permanently, even if it is suspended
  resume-deletions      Finish every erasure that is still pending`;

const USER_COMMANDS = new Map<string, (services: AdminServices, userId: string) => Promise<void>>([
  ['suspend', (services, userId) => setAccountStatus(services, userId, 'suspended')],
  ['reactivate', (services, userId) => setAccountStatus(services, userId, 'active')],
  ['grant-curator', (services, userId) => setCuratorClaim(services, userId, true)],
  ['revoke-curator', (services, userId) => setCuratorClaim(services, userId, false)],
  ['delete', startAccountDeletion],
]);

/** Runs the command in the process's arguments, and returns the line to print. */
async function runCommand(): Promise<string> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' }, force: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [commandName = '', emailOrSlug] = positionals;
  if (!values.project || positionals.length > 2) throw new Error(USAGE);

  const app = initializeApp({ projectId: values.project });
  const services = { auth: getAuth(app), firestore: getFirestore(app) };
  if (commandName === 'resume-deletions') {
    const accountIds = await listPendingDeletionIds(services.firestore);
    for (const accountId of accountIds) await eraseAccount(services, accountId);
    return `Deletions finished: ${accountIds.length}`;
  }

  const runUserCommand = USER_COMMANDS.get(commandName);
  if (!runUserCommand || !emailOrSlug) throw new Error(USAGE);
  if (commandName === 'delete' && !values.force) throw new Error('delete cannot be undone: confirm it with --force');
  const userId = await resolveUserId(services, emailOrSlug);
  await runUserCommand(services, userId);
  return `${commandName} succeeded for user ${userId}`;
}

runCommand().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
