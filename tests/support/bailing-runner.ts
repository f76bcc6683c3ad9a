import { TestRunner } from 'vitest';

/** After a bail, Vitest's own runner still loads every file, which is most of a mutant's cost. */
export default class BailingRunner extends TestRunner {
  hasBailed = false;

  cancel(reason) {
    this.hasBailed = true;
    super.cancel(reason);
  }

  importFile(file, source) {
    return this.hasBailed ? undefined : super.importFile(file, source);
  }
}
