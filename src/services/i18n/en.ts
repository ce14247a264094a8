import { access } from './en/access';
import { cardScan } from './en/cardScan';
import { common, errors, labels, tabs } from './en/common';
import { contacts } from './en/contacts';
import { details } from './en/details';
import { dialer } from './en/dialer';
import { duplicates } from './en/duplicates';
import { editor } from './en/editor';
import { fields } from './en/fields';
import { groups } from './en/groups';
import { manage } from './en/manage';
import { recents } from './en/recents';
import { recycleBin } from './en/recycleBin';
import { settings } from './en/settings';
import { statistics } from './en/statistics';
import { tagging } from './en/tagging';
import { transfer } from './en/transfer';

export const en = {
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

interface Plural {
  one?: string;
  other: string;
}

/** English plurals have exactly the keys `one` and `other`. */
type IsPlural<Node> = keyof Node extends keyof Plural
  ? Node extends Plural
    ? true
    : false
  : false;

type Shape<Node> = Node extends string
  ? string
  : IsPlural<Node> extends true
    ? Plural
    : { [Key in keyof Node]: Shape<Node[Key]> };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? Key
    : IsPlural<Node[Key]> extends true
      ? Key
      : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type Translations = Shape<typeof en>;

export type TranslationKey = KeyPath<typeof en>;
