import { withDatabase } from './database.ts';
import { exitWithFailure } from './failure.ts';
import { formatReport } from './report-text.ts';
import { readReport } from './report.ts';
import { databaseSettings, loadEnvironment, readSettings } from './settings.ts';

try {
  const { DATABASE_URL } = readSettings(databaseSettings, loadEnvironment());
  console.log(formatReport(await withDatabase(DATABASE_URL, readReport)));
} catch (error) {
  exitWithFailure(error);
}
