import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';
import type { DatabasePort } from '../engine/ports';
import { connect } from './connect';
import { DatabaseFiles } from './database-files';

const FOLDER = `${defaultDatabaseDirectory}/household`;

const nameOf = (file: number): string => (file === 0 ? 'chores.db' : `chores-${file}.db`);
const markOf = (file: number): Directory =>
  new Directory(`file://${encodeURI(FOLDER)}/${file}.whole`);

export const database: DatabasePort = new DatabaseFiles({
  connect: (file) => connect(nameOf(file), FOLDER),
  remove: (file) => deleteDatabaseAsync(nameOf(file), FOLDER),
  isMarked: async (file) => markOf(file).exists,
  mark: async (file) => markOf(file).create(),
});
