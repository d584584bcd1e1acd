import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import {
  networkNameSchema,
  type ImportCatalogRequest,
  type ImportCatalogResponse,
} from '../src/catalog/importCatalogApi';
import { buildImportRequest } from './buildImportRequest';
import { readCatalogFile, type CatalogFile } from './catalogFile/readCatalogFile';
import { CommandError } from './commandError';
import { callFunction, readCuratorSettings, signInCurator } from './curatorClient';

const USAGE = 'Usage: npm run catalog:import -- FILE --network NAME [--dry-run] [--retire-missing]';
const ARGUMENTS_CONFIG = {
  allowPositionals: true,
  options: {
    network: { type: 'string' },
    'dry-run': { type: 'boolean', default: false },
    'retire-missing': { type: 'boolean', default: false },
  },
} as const;

interface ImportOptions {
  filePath: string;
  networkName: string;
  isDryRun: boolean;
  retireMissing: boolean;
}

function parseArguments(): ReturnType<typeof parseArgs<typeof ARGUMENTS_CONFIG>> {
  try {
    return parseArgs(ARGUMENTS_CONFIG);
  } catch (error) {
    throw new CommandError(`${(error as Error).message}\n${USAGE}`);
  }
}

function readOptions(): ImportOptions {
  const { values, positionals } = parseArguments();
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1 || values.network === undefined) throw new CommandError(USAGE);
  const networkName = networkNameSchema.safeParse(values.network);
  if (!networkName.success) throw new CommandError(`--network: ${networkName.error.issues[0]?.message}`);
  return {
    // npm runs a script in the repository root, and sets INIT_CWD to the directory of the caller.
    filePath: resolve(process.env.INIT_CWD ?? '.', filePath),
    networkName: networkName.data,
    isDryRun: values['dry-run'],
    retireMissing: values['retire-missing'],
  };
}

function printFileReport({ rejectedRows, ignoredColumnTitles }: CatalogFile): void {
  if (ignoredColumnTitles.length > 0) console.error(`Ignored columns: ${ignoredColumnTitles.join(', ')}`);
  for (const { rowNumber, cause } of rejectedRows) console.error(`Row ${rowNumber}: ${cause}`);
}

async function promptForCode(email: string): Promise<string> {
  process.stderr.write(`Sign-in code sent to ${email}: `);
  const lines = createInterface({ input: process.stdin });
  for await (const line of lines) {
    lines.close();
    return line;
  }
  throw new CommandError('Standard input ended without a sign-in code.');
}

async function sendImport(request: ImportCatalogRequest): Promise<ImportCatalogResponse> {
  const settings = readCuratorSettings(process.env);
  const idToken = await signInCurator(settings, () => promptForCode(settings.CURATOR_EMAIL));
  return callFunction(settings, 'importCatalog', request, idToken);
}

async function runCommand(): Promise<void> {
  const options = readOptions();
  const catalogFile = await readCatalogFile(options.filePath);
  printFileReport(catalogFile);
  const request = buildImportRequest(catalogFile, options);
  if (options.isDryRun) {
    console.log(request.products.map((product) => JSON.stringify(product)).join('\n'));
    return;
  }

  const { networkId, addedCount, changedCount, unchangedCount, retiredCount } = await sendImport(request);
  console.log(
    `Network ${networkId}: ${addedCount} added, ${changedCount} changed, ${unchangedCount} unchanged, ` +
      `${retiredCount} retired, ${catalogFile.rejectedRows.length} rejected`,
  );
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof CommandError ? error.message : error);
  process.exitCode = 1;
});
