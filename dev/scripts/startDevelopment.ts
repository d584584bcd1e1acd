import { parseArgs } from 'node:util';
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import { buildDemoAccount } from '../demo/demoAccount';
import { DEMO_LOGIN } from '../demo/demoLogin';
import { buildDemoPhotoBaseUrl, buildDevAppOrigin, buildDevStoreBaseUrl } from '../devSettings';
import { INBOX_ORIGIN } from '../inbox/inboxClient';
import { extractSignInCode, type InboxMessage } from '../inbox/inboxMessage';
import { seedAccount } from '../testing/seedAccount';
import { readDemoCuratorSettings, seedCurator } from '../testing/seedCurator';
import { startBackend } from './support/backend';
import { findLanHosts, LOOPBACK_HOSTS } from './support/hosts';
import { startMetro } from './support/metro';
import { assertPortsAvailable } from './support/prerequisites';
import { runScript } from './support/runScript';

const { CURATOR_EMAIL } = readDemoCuratorSettings();

function printEmail(message: InboxMessage): void {
  const recipients = message.recipients.join(', ');
  const code = extractSignInCode(message);
  console.log(code ? `Sign-in code for ${recipients}: ${code}` : `E-mail to ${recipients}: ${message.subject}`);
}

function printSummary(publicHost: string, isLan: boolean): void {
  const appOrigin = buildDevAppOrigin(publicHost);
  const phoneHint = isLan
    ? `open ${appOrigin} in a development build. Anyone on this network can read and change the demo data.`
    : 'restart with `npm run dev -- --lan`';
  console.log(`
Freguesia is running on demo data, which is reset at each start.

  App preview    ${appOrigin}
  Web store      ${buildStoreUrl(buildDevStoreBaseUrl(publicHost), DEMO_LOGIN.storeSlug)}
  Test login     ${DEMO_LOGIN.email} (or any new address); the sign-in code is printed here
  Curator login  ${CURATOR_EMAIL}; run \`source dev/demoCurator.env\` before \`npm run catalog:import\`
  Latest e-mail  ${INBOX_ORIGIN}/latest
  On a phone     ${phoneHint}

The first load of the preview waits for Metro's bundle. Press Ctrl-C to stop.
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const hosts = values.lan ? findLanHosts() : LOOPBACK_HOSTS;

  await assertPortsAvailable(hosts.bindHost, ['app']);
  await startBackend({ hosts, onEmail: printEmail });
  const demoAccount = buildDemoAccount({ now: Date.now(), photoBaseUrl: buildDemoPhotoBaseUrl(hosts.publicHost) });
  // The account id is new at each start, so the app never shows records cached from an earlier database.
  const { email, storeSlug } = DEMO_LOGIN;
  await Promise.all([seedAccount(demoAccount, { email, storeSlug }), seedCurator(CURATOR_EMAIL), startMetro(hosts)]);
  printSummary(hosts.publicHost, values.lan);

  // Only a signal or a failed service ends the script.
  await new Promise(() => {});
});
