import { File, Paths } from 'expo-file-system';
import { SNAPSHOT_FORMAT, type Snapshot } from '../core/widget/snapshot';

// The top of the list, for Android to draw a tap from while the database opens. It only saves
// time, so where it is missing, torn or cannot be written, the tap waits for the database.

const file = new File(Paths.cache, `widget-${SNAPSHOT_FORMAT}.json`);

export function keepSnapshot(snapshot: Snapshot | null): void {
  try {
    // Opening the file empties it, so a write that fails leaves no older snapshot behind.
    file.write(JSON.stringify(snapshot));
  } catch {
    return;
  }
}

export function keptSnapshot(): Snapshot | null {
  try {
    return JSON.parse(file.textSync()) as Snapshot | null;
  } catch {
    return null;
  }
}
