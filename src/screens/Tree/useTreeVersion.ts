import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { TreeRequest } from '../../components/tree/TreeFallback';
import {
  useGetTreeQuery,
  useGetTreeVersionQuery,
  type LotoTree,
  type TreeOverview,
} from '../../services/api';

interface TreeVersion {
  overview?: TreeOverview;
  /** The selected version, which is the published one at first. */
  tree?: LotoTree;
  treeId?: string;
  request: TreeRequest;
  selectVersion: (treeId: string) => void;
}

export function useTreeVersion(equipmentId: string): TreeVersion {
  const [retiredTreeId, setRetiredTreeId] = useState<string>();
  const overviewQuery = useGetTreeQuery({ id: equipmentId });
  const overview = overviewQuery.currentData;
  const retiredQuery = useGetTreeVersionQuery(
    retiredTreeId ? { id: retiredTreeId } : skipToken,
  );

  return {
    overview,
    tree: retiredTreeId ? retiredQuery.currentData : overview?.published,
    treeId: retiredTreeId ?? overview?.published?.id,
    request: retiredTreeId ? retiredQuery : overviewQuery,
    selectVersion: treeId =>
      setRetiredTreeId(treeId === overview?.published?.id ? undefined : treeId),
  };
}
