import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';

import { useHasPermission } from '../../../hooks/useHasPermission';
import { isPointArchived } from '../../../redux/catalogue/isPointArchived';
import {
  selectCatalogue,
  selectIsCatalogueLoaded,
} from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectPermits } from '../../../redux/permits/selectors';
import { selectPermissions } from '../../../redux/session/selectors';
import { useListPermitsQuery, type Permission } from '../../../services/api';

export interface SetupStep {
  name: 'site' | 'equipment' | 'points' | 'tree' | 'people' | 'permit';
  /** The step is absent unless the user has one of these. */
  permissions: Permission[];
  isDone: boolean;
  /** The step can be done before the earlier ones. */
  isIndependent?: boolean;
  openScreen: () => void;
}

const selectProgress = createSelector([selectCatalogue], catalogue => {
  const allEquipment = Object.values(catalogue.equipment);
  const hasTree = allEquipment.some(equipment => equipment.treeVersion);
  // A plant that has a tree may have 50,000 points, and needs none of them here.
  const point = hasTree
    ? undefined
    : Object.values(catalogue.energyPoints).find(
        energyPoint => !isPointArchived(catalogue, energyPoint),
      );
  return {
    hasSite: Object.keys(catalogue.locations).length > 0,
    hasPoints: point !== undefined,
    hasTree,
    hasCrew: Object.keys(catalogue.people).length > 1,
    /** The equipment that the guide works on; '' if there is none. */
    equipmentId:
      point?.equipmentId ??
      allEquipment.find(equipment => !equipment.archived)?.id ??
      '',
  };
});

/** The steps from an empty server to its first permit that the user has permission for. */
export function useSetupSteps(): SetupStep[] {
  const navigation = useNavigation();
  const grantedPermissions = useAppSelector(selectPermissions);
  const isLoaded = useAppSelector(selectIsCatalogueLoaded);
  const isGuided =
    useHasPermission('manage_users', 'manage_catalogue') && isLoaded;
  const { hasSite, hasPoints, hasTree, hasCrew, equipmentId } =
    useAppSelector(selectProgress);
  const hasCachedPermit = useAppSelector(selectPermits).length > 0;
  // Closed permits are not cached, so only the server knows that there has never been one.
  const { data: permitPage } = useListPermitsQuery(
    isGuided && hasTree && !hasCachedPermit ? { limit: 1 } : skipToken,
  );
  const hasPermit =
    hasTree && (hasCachedPermit || permitPage?.items.length !== 0);

  if (!isGuided || hasPermit) {
    return [];
  }
  const steps: SetupStep[] = [
    {
      name: 'site',
      permissions: ['manage_users', 'manage_catalogue'],
      isDone: hasSite,
      openScreen: () => navigation.navigate('LocationForm', {}),
    },
    {
      name: 'equipment',
      permissions: ['manage_catalogue'],
      isDone: hasTree || equipmentId !== '',
      openScreen: () => navigation.navigate('EquipmentForm', {}),
    },
    {
      name: 'points',
      permissions: ['manage_catalogue'],
      isDone: hasTree || hasPoints,
      openScreen: () => navigation.navigate('EquipmentDetail', { equipmentId }),
    },
    {
      name: 'tree',
      permissions: ['manage_catalogue'],
      isDone: hasTree,
      openScreen: () => navigation.navigate('TreeEditor', { equipmentId }),
    },
    {
      name: 'people',
      permissions: ['manage_users'],
      isDone: hasCrew,
      isIndependent: true,
      openScreen: () => navigation.navigate('People'),
    },
    {
      name: 'permit',
      permissions: ['issue_permit'],
      isDone: false,
      openScreen: () => navigation.navigate('PermitForm', {}),
    },
  ];
  return steps.filter(step =>
    step.permissions.some(permission =>
      grantedPermissions.includes(permission),
    ),
  );
}
