import type { ContactSummary } from '../contacts/contact';
import type { ReviewReason } from './duplicateGroup';

/** A contact as a node of a disjoint-set forest. A root node stands for its whole cluster. */
export interface ClusterNode {
  contact: ContactSummary;
  nameKey: string;
  parent: ClusterNode | null;
  /** Set on the root of a cluster of two or more. */
  cluster: Cluster | null;
}

export interface Cluster {
  size: number;
  /** The distinct names of the members. Members without a name add none. */
  nameKeys: string[];
  reviewReason: ReviewReason | null;
}

/**
 * One person rarely appears under more names than this. A value with more is a switchboard or a
 * shared mailbox, and a cluster never grows past it, so weak links cannot form long chains.
 */
export const MAX_NAME_COUNT = 4;

/** Union by size keeps the trees shallow, so no path compression is needed. */
export function findRoot(node: ClusterNode): ClusterNode {
  let root = node;
  while (root.parent) root = root.parent;
  return root;
}

export function isClustered(node: ClusterNode): boolean {
  return node.parent !== null || node.cluster !== null;
}

/** Joins the clusters of `nodes`. `reviewReason` marks a cluster that this link enlarges. */
export function linkNodes(nodes: readonly ClusterNode[], reviewReason: ReviewReason | null): void {
  const [firstNode] = nodes;
  if (!firstNode) return;
  for (const node of nodes) uniteRoots(findRoot(firstNode), findRoot(node), reviewReason);
}

function uniteRoots(left: ClusterNode, right: ClusterNode, linkReason: ReviewReason | null): void {
  if (left === right) return;
  const leftCluster = getCluster(left);
  const rightCluster = getCluster(right);
  const addedNameKeys = rightCluster.nameKeys.filter((key) => !leftCluster.nameKeys.includes(key));
  const nameKeys = leftCluster.nameKeys.concat(addedNameKeys);
  if (nameKeys.length > MAX_NAME_COUNT) return;

  const [root, child] = leftCluster.size >= rightCluster.size ? [left, right] : [right, left];
  child.parent = root;
  child.cluster = null;
  root.cluster = {
    size: leftCluster.size + rightCluster.size,
    nameKeys,
    reviewReason:
      nameKeys.length > 1
        ? 'differentNames'
        : (leftCluster.reviewReason ?? rightCluster.reviewReason ?? linkReason),
  };
}

function getCluster({ cluster, nameKey }: ClusterNode): Cluster {
  return cluster ?? { size: 1, nameKeys: nameKey ? [nameKey] : [], reviewReason: null };
}
