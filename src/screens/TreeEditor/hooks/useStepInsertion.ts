import { useTranslation } from 'react-i18next';
import { v7 as createUuid } from 'uuid';

import type { ButtonProps } from '../../../components/Button';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import { nestStep } from '../../../domain/treeMoves';
import { MAX_STEP_COUNT, type OutlineStep } from '../../../domain/treeOutline';
import { addPointSteps, createCheckCode } from '../../../domain/treePoints';
import { useToast } from '../../../hooks/useToast';
import {
  selectEnergyPoint,
  selectEnergyPointTests,
  selectEquipmentEnergyPoints,
} from '../../../redux/catalogue/selectors';
import { useAppStore } from '../../../redux/hooks';
import {
  useCreateTestPointMutation,
  type EnergyPoint,
} from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';
import type { TreeDraft } from './useTreeDraft';

type QuickFix = Pick<ButtonProps, 'label' | 'onPress'>;

interface StepInsertion {
  /** Returns false, and adds nothing, if the tree would exceed MAX_STEP_COUNT. */
  addPoints: (points: readonly CataloguePoint[]) => boolean;
  /** Returns the action that gives `lock` a test. It prefers an existing test point to a new one. */
  getMissingTestFix: (lock: OutlineStep) => QuickFix | undefined;
}

export function useStepInsertion({
  content: { outline },
  updateOutline,
}: TreeDraft): StepInsertion {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const [createTestPoint] = useCreateTestPointMutation();

  function checkCapacity(addedCount: number): boolean {
    const total = outline.length + addedCount;
    if (total > MAX_STEP_COUNT) {
      showToast({
        tone: 'danger',
        message: t('tree.add.tooMany', { max: MAX_STEP_COUNT, total }),
      });
    }
    return total <= MAX_STEP_COUNT;
  }

  function addPoints(points: readonly CataloguePoint[]): boolean {
    const hasCapacity = checkCapacity(points.length);
    if (hasCapacity) {
      updateOutline(current => addPointSteps(current, points, createUuid));
    }
    return hasCapacity;
  }

  async function createCheck(energyPoint: EnergyPoint): Promise<void> {
    if (!checkCapacity(1)) {
      return;
    }
    const state = store.getState();
    const usedCodes = selectEquipmentEnergyPoints(
      state,
      energyPoint.equipmentId,
    )
      .flatMap(point => selectEnergyPointTests(state, point.id))
      .map(point => point.code);
    const { data: check, error } = await createTestPoint({
      testPointInput: {
        energyPointId: energyPoint.id,
        code: createCheckCode(energyPoint.code, usedCodes),
        kind: 'pass_fail',
        method: t(`tree.check.methods.${energyPoint.energyType}`),
      },
    });
    if (check) {
      addPoints([check]);
      showToast({ message: t('tree.check.created', { code: check.code }) });
    } else {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  }

  function getMissingTestFix(lock: OutlineStep): QuickFix | undefined {
    const state = store.getState();
    const energyPoint = selectEnergyPoint(state, lock.pointId);
    const testPoint = selectEnergyPointTests(state, lock.pointId).find(
      point => !point.archived,
    );
    if (!testPoint) {
      return (
        energyPoint && {
          label: t('tree.check.create'),
          onPress: () => createCheck(energyPoint),
        }
      );
    }
    const { code } = testPoint;
    const testStep = outline.find(step => step.pointId === testPoint.id);
    if (!testStep) {
      return {
        label: t('tree.check.add', { code }),
        onPress: () => addPoints([testPoint]),
      };
    }
    return {
      label: t('tree.check.move', { code }),
      onPress: () =>
        updateOutline(current => nestStep(current, testStep.id, lock.id)),
    };
  }

  return { addPoints, getMissingTestFix };
}
