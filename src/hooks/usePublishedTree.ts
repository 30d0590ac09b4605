import { skipToken } from '@reduxjs/toolkit/query';

import { selectCatalogue } from '../redux/catalogue/selectors';
import { useAppSelector } from '../redux/hooks';
import {
  useGetTreeQuery,
  type EnergyPoint,
  type Equipment,
  type TreeStep,
} from '../services/api';
import { getErrorMessage } from '../services/errorMessages';

export interface PublishedTree {
  /** Empty until the tree has loaded. */
  steps: TreeStep[];
  /** In step order. */
  energyPoints: EnergyPoint[];
  testCount: number;
  isLoading: boolean;
  errorMessage?: string;
  refetch: () => unknown;
}

export function usePublishedTree(
  equipment: Equipment | undefined,
): PublishedTree {
  const energyPointsById = useAppSelector(
    state => selectCatalogue(state).energyPoints,
  );
  const { currentData, isFetching, error, refetch } = useGetTreeQuery(
    equipment?.treeVersion ? { id: equipment.id } : skipToken,
  );
  const steps = currentData?.published?.steps ?? [];

  return {
    steps,
    energyPoints: steps.flatMap(step => energyPointsById[step.pointId] ?? []),
    testCount: steps.filter(step => step.kind === 'test').length,
    isLoading: isFetching,
    errorMessage: error && getErrorMessage(error),
    refetch,
  };
}
