import { loadBundledGeodata } from '../modules/geocoding/geodata-import.js';
import { parseDatabaseUrl } from '../platform/config.js';
import { runMigrations } from '../platform/database/run-migrations.js';
import { runCommand } from '../platform/run-command.js';

await runCommand(async () => {
  const databaseUrl = parseDatabaseUrl(process.env);
  const migrationNames = await runMigrations(databaseUrl);
  await loadBundledGeodata(databaseUrl);
  console.log(`Applied ${migrationNames.length} migrations. The database is up to date.`);
});
