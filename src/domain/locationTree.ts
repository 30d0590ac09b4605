import type { Equipment, Location } from '../services/api';

export interface LocationNode {
  location: Location;
  children: LocationNode[];
  equipment: Equipment[];
  /** Includes the equipment of descendants. */
  equipmentCount: number;
}

export type TreeRow = { id: string; depth: number } & (
  | { type: 'location'; node: LocationNode; isExpanded: boolean }
  | { type: 'equipment'; equipment: Equipment }
);

/** Returns the node of each location by id. Siblings keep the order of the arguments. */
function buildLocationNodes(
  locations: readonly Location[],
  equipment: readonly Equipment[] = [],
): Map<string | undefined, LocationNode> {
  const nodesById = new Map<string | undefined, LocationNode>(
    locations.map(location => [
      location.id,
      { location, children: [], equipment: [], equipmentCount: 0 },
    ]),
  );
  for (const node of nodesById.values()) {
    nodesById.get(node.location.parentId)?.children.push(node);
  }
  for (const item of equipment) {
    let node = nodesById.get(item.locationId);
    node?.equipment.push(item);
    while (node) {
      node.equipmentCount += 1;
      node = nodesById.get(node.location.parentId);
    }
  }
  return nodesById;
}

/** Returns the nodes of the sites. */
export function buildLocationTree(
  locations: readonly Location[],
  equipment: readonly Equipment[],
): LocationNode[] {
  return [...buildLocationNodes(locations, equipment).values()].filter(
    node => !node.location.parentId,
  );
}

/** Returns `rootId` and the ids of its descendants. */
export function collectSubtreeIds(
  locations: readonly Location[],
  rootId: string,
): Set<string> {
  const nodesById = buildLocationNodes(locations);
  const ids = new Set([rootId]);
  // A Set's iterator also visits the values added during iteration: a breadth-first traversal.
  for (const id of ids) {
    nodesById.get(id)?.children.forEach(child => ids.add(child.location.id));
  }
  return ids;
}

export function hasContents(node: LocationNode): boolean {
  return node.children.length > 0 || node.equipment.length > 0;
}

/** Keeps the locations and equipment in `ids`, and their ancestors. */
export function filterTree(
  nodes: readonly LocationNode[],
  ids: ReadonlySet<string>,
): LocationNode[] {
  return nodes
    .map(node => ({
      ...node,
      children: filterTree(node.children, ids),
      equipment: node.equipment.filter(item => ids.has(item.id)),
    }))
    .filter(node => ids.has(node.location.id) || hasContents(node));
}

/** Lists the visible rows, depth first. */
export function flattenTree(
  nodes: readonly LocationNode[],
  getIsExpanded: (location: Location) => boolean,
): TreeRow[] {
  const rows: TreeRow[] = [];

  function appendRows(node: LocationNode, depth: number): void {
    const { id } = node.location;
    const isExpanded = getIsExpanded(node.location);
    rows.push({ type: 'location', id, depth, node, isExpanded });
    if (!isExpanded) {
      return;
    }
    for (const equipment of node.equipment) {
      rows.push({
        type: 'equipment',
        id: equipment.id,
        depth: depth + 1,
        equipment,
      });
    }
    node.children.forEach(child => appendRows(child, depth + 1));
  }

  nodes.forEach(node => appendRows(node, 0));
  return rows;
}
