import { account } from './account';
import { analysis } from './analysis';
import { common } from './common';
import { credits } from './credits';
import { detail } from './detail';
import { errors } from './errors';
import { filter } from './filter';
import { info } from './info';
import { insights } from './insights';
import { leagues } from './leagues';
import { legal } from './legal';
import { markets } from './markets';
import { matches } from './matches';
import { plans } from './plans';
import { record } from './record';
import { reminders } from './reminders';
import { tracking } from './tracking';
import { widget } from './widget';

export const tr = {
  common,
  errors,
  account,
  matches,
  markets,
  analysis,
  detail,
  tracking,
  reminders,
  info,
  insights,
  leagues,
  record,
  filter,
  credits,
  plans,
  legal,
  widget,
};
