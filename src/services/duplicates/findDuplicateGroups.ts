import type { ContactSummary } from '../contacts/contact';
import { getNumberingPlan } from '../contacts/numberingPlan';
import { getPhoneKey } from '../contacts/phoneNumber';
import { getDisplayName } from '../names/displayName';
import { forEachInSlices } from '../scheduling/forEachInSlices';
import { createTimeSlicer } from '../scheduling/timeSlicer';
import { findRoot, isClustered, linkNodes, MAX_NAME_COUNT, type ClusterNode } from './clusters';
import type { DuplicateGroup, Evidence } from './duplicateGroup';
import { getKeysWithoutCallingCode } from './foreignNumbers';
import { getEmailKey, getNameMatchKey, getPersonKey } from './matchKeys';

/** The contacts that have one value in common. */
interface Bucket extends Evidence {
  nodes: ClusterNode[];
}

type BucketsByKey = Map<string, Bucket>;

/**
 * Finds the contacts that share a number, an email address or a name, in linear time and in time
 * slices. No contact is in two groups. Groups that need no review come first.
 *
 * Links are made from the strongest evidence to the weakest:
 * 1. A number or address that only a few names share links all its contacts.
 * 2. A switchboard number or shared mailbox links only contacts of the same name.
 * 3. A name links contacts that are in no group yet, so a namesake never joins a real pair.
 */
export async function findDuplicateGroups(
  contacts: readonly ContactSummary[],
  { defaultRegion }: { defaultRegion: string },
): Promise<DuplicateGroup[]> {
  const slicer = createTimeSlicer();
  const nodes: ClusterNode[] = [];
  const phoneBuckets: BucketsByKey = new Map();
  const emailBuckets: BucketsByKey = new Map();
  const nameBuckets: BucketsByKey = new Map();

  await forEachInSlices(contacts, slicer, (contact) => {
    const node = { contact, nameKey: getNameMatchKey(contact), parent: null, cluster: null };
    nodes.push(node);
    for (const { number } of contact.phones) {
      addToBucket(phoneBuckets, getPhoneKey(number, defaultRegion), node, 'phone', number);
    }
    for (const { address } of contact.emails) {
      addToBucket(emailBuckets, getEmailKey(address), node, 'email', address.trim());
    }
    addToBucket(nameBuckets, node.nameKey, node, 'name', getDisplayName(contact));
  });

  const homeCallingCode = getNumberingPlan(defaultRegion)?.callingCode ?? '';
  await forEachInSlices(Array.from(phoneBuckets.keys()), slicer, (key) => {
    for (const localKey of getKeysWithoutCallingCode(key, homeCallingCode)) {
      addLocalCopies(phoneBuckets.get(key), phoneBuckets.get(localKey));
    }
  });

  const valueMatches = listMatches(phoneBuckets).concat(listMatches(emailBuckets));
  const nameMatches = listMatches(nameBuckets);
  const sharedValueNamesakes: ClusterNode[][] = [];
  await forEachInSlices(valueMatches, slicer, (bucket) => {
    const nodesByPerson = partitionNodes(bucket.nodes, ({ contact, nameKey }) =>
      getPersonKey(contact, nameKey, defaultRegion),
    );
    if (nodesByPerson.size <= MAX_NAME_COUNT) linkNodes(bucket.nodes, null);
    else nodesByPerson.forEach((namesakes) => sharedValueNamesakes.push(namesakes));
  });
  await forEachInSlices(sharedValueNamesakes, slicer, (namesakes) => {
    linkNodes(namesakes, 'sharedValue');
  });
  await forEachInSlices(nameMatches, slicer, (bucket) => {
    linkNodes(selectNamesakes(bucket.nodes), 'nameOnly');
  });

  const groupsByRoot = createGroups(nodes);
  await forEachInSlices(valueMatches.concat(nameMatches), slicer, ({ kind, value, nodes }) => {
    partitionNodes(nodes.filter(isClustered), findRoot).forEach((members, root) => {
      if (members.length > 1) groupsByRoot.get(root)?.evidence.push({ kind, value });
    });
  });

  const groups = [...groupsByRoot.values()];
  return [
    ...groups.filter((group) => group.reviewReason === null),
    ...groups.filter((group) => group.reviewReason !== null),
  ];
}

/**
 * The namesakes that are in no group. A single one joins a namesake who is grouped with other names,
 * such as a family with one landline: that group is never merged, so it would hide the pair forever.
 */
function selectNamesakes(namesakes: readonly ClusterNode[]): ClusterNode[] {
  const ungroupedNodes = namesakes.filter((node) => !isClustered(node));
  if (ungroupedNodes.length !== 1) return ungroupedNodes;
  const groupedNode = namesakes.find(
    (node) => findRoot(node).cluster?.reviewReason === 'differentNames',
  );
  return groupedNode ? [groupedNode, ...ungroupedNodes] : [];
}

function addToBucket(
  buckets: BucketsByKey,
  key: string,
  node: ClusterNode,
  kind: Evidence['kind'],
  value: string,
): void {
  if (key === '') return;
  const bucket = buckets.get(key);
  if (!bucket) buckets.set(key, { kind, value, nodes: [node] });
  // A contact that lists one value twice is not its own duplicate.
  else if (bucket.nodes[bucket.nodes.length - 1] !== node) bucket.nodes.push(node);
}

/** A number that is written with the home calling code is no copy of a foreign number. */
function addLocalCopies(foreignBucket: Bucket | undefined, localBucket: Bucket | undefined): void {
  if (!foreignBucket || !localBucket || localBucket.value.includes('+')) return;
  foreignBucket.nodes = [...new Set(foreignBucket.nodes.concat(localBucket.nodes))];
}

function listMatches(buckets: BucketsByKey): Bucket[] {
  return Array.from(buckets.values()).filter((bucket) => bucket.nodes.length > 1);
}

function partitionNodes<Key>(
  nodes: readonly ClusterNode[],
  getKey: (node: ClusterNode) => Key,
): Map<Key, ClusterNode[]> {
  const nodesByKey = new Map<Key, ClusterNode[]>();
  for (const node of nodes) {
    const key = getKey(node);
    const partition = nodesByKey.get(key);
    if (partition) partition.push(node);
    else nodesByKey.set(key, [node]);
  }
  return nodesByKey;
}

function createGroups(nodes: readonly ClusterNode[]): Map<ClusterNode, DuplicateGroup> {
  const groupsByRoot = new Map<ClusterNode, DuplicateGroup>();
  partitionNodes(nodes.filter(isClustered), findRoot).forEach((members, root) => {
    groupsByRoot.set(root, {
      contacts: members.map((node) => node.contact),
      evidence: [],
      reviewReason: root.cluster?.reviewReason ?? null,
    });
  });
  return groupsByRoot;
}
