import { account } from './account';
import { common } from './common';
import { errors } from './errors';
import { expenses } from './expenses';
import { sharing } from './sharing';
import { sync } from './sync';
import { tripExports } from './tripExports';
import { trips } from './trips';

export const en = {
  ...common,
  ...errors,
  ...account,
  ...trips,
  ...expenses,
  ...sharing,
  ...sync,
  ...tripExports,
};
