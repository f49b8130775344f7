import path from 'node:path';
import { formatReport } from '../features/place-import/formatReport.js';
import { importPlaces } from '../features/place-import/importPlaces.js';
import { runCommand } from './runCommand.js';

const importFile = async ([cityQuery, fileArgument], { db }) => {
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  return formatReport(await importPlaces(db, { cityQuery, filePath }));
};

await runCommand({
  name: 'places:import',
  argumentNames: ['CITY', 'FILE'],
  run: importFile,
});
