import type { Database } from '../database/database';
import type { AddressBook } from '../platform/addressBook';

export interface TransferDependencies {
  addressBook: AddressBook;
  database: Database;
}
