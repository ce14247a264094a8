import type { ContactSummary } from '../contacts/contact';
import { getTextKey } from '../duplicates/matchKeys';
import { forEachInSlices } from '../scheduling/forEachInSlices';
import { createTimeSlicer } from '../scheduling/timeSlicer';
import { createLocationResolver, type LocationOptions } from './contactLocation';

/** One bar of a chart. */
export interface RankingEntry {
  label: string;
  contactIds: string[];
}

export interface Statistics {
  totalCount: number;
  withPhoneCount: number;
  withEmailCount: number;
  withCompanyCount: number;
  topLocations: RankingEntry[];
  topCompanies: RankingEntry[];
}

const RANKING_LENGTH = 10;

type ContactIdsByLabel = Map<string, string[]>;

export async function computeStatistics(
  contacts: readonly ContactSummary[],
  options: LocationOptions,
): Promise<Statistics> {
  const resolveLocation = createLocationResolver(options);
  const counts = { withPhoneCount: 0, withEmailCount: 0, withCompanyCount: 0 };
  const locations: ContactIdsByLabel = new Map();
  const companies: ContactIdsByLabel = new Map();

  await forEachInSlices(contacts, createTimeSlicer(), (contact) => {
    const company = contact.company.trim();
    if (contact.phones.some((phone) => phone.number.trim() !== '')) counts.withPhoneCount++;
    if (contact.emails.some((email) => email.address.trim() !== '')) counts.withEmailCount++;
    if (company !== '') counts.withCompanyCount++;
    addContactId(companies, company, contact.id);
    addContactId(locations, resolveLocation(contact), contact.id);
  });

  return {
    totalCount: contacts.length,
    ...counts,
    topLocations: rankLabels(locations),
    topCompanies: rankLabels(companies),
  };
}

function addContactId(idsByLabel: ContactIdsByLabel, label: string | null, id: string): void {
  if (!label) return;
  const contactIds = idsByLabel.get(label);
  if (contactIds) contactIds.push(id);
  else idsByLabel.set(label, [id]);
}

/** Counts the spelling variants of a label together, under the most frequent one. */
function rankLabels(idsByLabel: ContactIdsByLabel): RankingEntry[] {
  const variants = [...idsByLabel].map(([label, contactIds]) => ({ label, contactIds }));
  const entriesByKey = new Map<string, RankingEntry>();
  for (const variant of variants.sort(compareContactCounts)) {
    const key = getTextKey(variant.label);
    const entry = entriesByKey.get(key);
    if (entry) entry.contactIds = entry.contactIds.concat(variant.contactIds);
    else entriesByKey.set(key, variant);
  }
  return [...entriesByKey.values()]
    .sort((left, right) => compareContactCounts(left, right) || (left.label < right.label ? -1 : 1))
    .slice(0, RANKING_LENGTH);
}

function compareContactCounts(left: RankingEntry, right: RankingEntry): number {
  return right.contactIds.length - left.contactIds.length;
}
