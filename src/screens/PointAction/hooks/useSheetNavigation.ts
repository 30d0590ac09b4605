import { useNavigation } from '@react-navigation/native';

import type { PermitStep } from '../../../domain/permitSteps';
import type { PointView } from '../../../domain/permitView';
import { isTestStep } from '../../../domain/pointTask';
import type { AppNavigation } from '../../../navigation/types';
import { usePointAction } from '../PointActionContext';

interface SheetNavigation {
  openPermit: () => void;
  openScan: (step: PointView) => void;
  openStep: (step: PermitStep) => void;
}

export function useSheetNavigation(): SheetNavigation {
  const navigation = useNavigation<AppNavigation>();
  const { permit, lockStep, openTask } = usePointAction();
  const permitId = permit.id;

  function openScan({ pointId }: PointView): void {
    navigation.popTo('PermitScan', { permitId, pointId });
  }

  function openStep({ type, point }: PermitStep): void {
    if (
      type === 'test' &&
      isTestStep(point) &&
      point.energyPointId === lockStep.pointId
    ) {
      openTask({ type, step: point });
    } else if (point.isScanRequired) {
      openScan(point);
    } else {
      navigation.replace('PointAction', { permitId, pointId: point.pointId });
    }
  }

  return {
    openPermit: () => navigation.popTo('PermitDetail', { permitId }),
    openScan,
    openStep,
  };
}
