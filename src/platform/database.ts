import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { DatabasePort } from '../engine/ports';
import { connect } from './connect';

/** A folder of its own, so that one rename sets the database aside together with its log. */
const FOLDER = `${defaultDatabaseDirectory}/household`;

export const database: DatabasePort = {
  open: () => connect('chores.db', FOLDER),
  async setAside() {
    new Directory(`file://${encodeURI(FOLDER)}`).rename(`household-damaged-${Date.now()}`);
  },
};
