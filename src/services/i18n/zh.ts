import type { Translations } from './en';
import { access } from './zh/access';
import { cardScan } from './zh/cardScan';
import { common, errors, labels, tabs } from './zh/common';
import { contacts } from './zh/contacts';
import { details } from './zh/details';
import { dialer } from './zh/dialer';
import { duplicates } from './zh/duplicates';
import { editor } from './zh/editor';
import { fields } from './zh/fields';
import { groups } from './zh/groups';
import { manage } from './zh/manage';
import { recents } from './zh/recents';
import { recycleBin } from './zh/recycleBin';
import { settings } from './zh/settings';
import { statistics } from './zh/statistics';
import { tagging } from './zh/tagging';
import { transfer } from './zh/transfer';

export const zh: Translations = {
  access,
  cardScan,
  common,
  contacts,
  details,
  dialer,
  duplicates,
  editor,
  errors,
  fields,
  groups,
  labels,
  manage,
  recents,
  recycleBin,
  settings,
  statistics,
  tabs,
  tagging,
  transfer,
};
