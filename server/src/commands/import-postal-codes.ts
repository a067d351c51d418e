import { resolve } from 'node:path';
import { importPostalCodeFile } from '../modules/geocoding/geodata-import.js';
import { parseDatabaseUrl } from '../platform/config.js';
import { runCommand } from '../platform/run-command.js';

await runCommand(async () => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || extraArguments.length > 0) {
    throw new Error('Usage: npm run import:postal-codes -- FILE');
  }
  // npm runs a script in the package's directory and passes the caller's directory as INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '', fileArgument);
  const importedCount = await importPostalCodeFile(parseDatabaseUrl(process.env), filePath);
  console.log(`Imported ${importedCount} postal codes from ${filePath}`);
});
