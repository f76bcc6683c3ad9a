import { common } from './common';
import { editor } from './editor';
import { faults } from './faults';
import { glance } from './glance';
import { list } from './list';
import { pages } from './pages';
import { privacy } from './privacy';
import { sharing } from './sharing';
import { suggestions } from './suggestions';
import { system } from './system';

export const en = {
  ...common,
  ...editor,
  ...faults,
  ...glance,
  ...list,
  ...pages,
  ...privacy,
  ...sharing,
  ...suggestions,
  ...system,
};
