import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AppNavigation } from '../navigation/types';
import type { EnergyPoint, TestPoint } from '../services/api';
import { useToast } from './useToast';

type Point = EnergyPoint | TestPoint;

interface PointFormActions {
  saveAndClose: () => Promise<void>;
  saveAndWriteTag: () => Promise<void>;
  /** Opens the form of an energy point's test, or after a test, of the next energy point. */
  saveAndContinue: () => Promise<void>;
}

/** The ways to leave a point form. `saveRecord` comes from useRecordForm. */
export function usePointFormActions(
  equipmentId: string,
  saveRecord: (onSaved: (point: Point) => void) => Promise<void>,
): PointFormActions {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const showToast = useToast();

  function openNextForm(point: Point): void {
    showToast({ message: t('catalogueForms.saved', { code: point.code }) });
    if ('energyPointId' in point) {
      navigation.replace('EnergyPointForm', { equipmentId });
    } else {
      navigation.replace('TestPointForm', {
        equipmentId,
        energyPointId: point.id,
      });
    }
  }

  return {
    saveAndClose: () => saveRecord(() => navigation.goBack()),
    saveAndWriteTag: () =>
      saveRecord(({ id }) =>
        navigation.replace('TagWriter', { pointIds: [id] }),
      ),
    saveAndContinue: () => saveRecord(openNextForm),
  };
}
