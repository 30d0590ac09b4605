import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CataloguePoint } from '../domain/cataloguePoint';
import type { AppNavigation } from '../navigation/types';
import { useToast } from './useToast';

interface PointFormActions {
  saveAndClose: () => Promise<void>;
  saveAndWriteTag: () => Promise<void>;
  /** Opens the form of an energy point's test, or after a test, of the next energy point. */
  saveAndContinue: () => Promise<void>;
}

/** The ways to leave a point form. `saveRecord` comes from useRecordForm. */
export function usePointFormActions(
  equipmentId: string,
  saveRecord: (onSaved: (point: CataloguePoint) => void) => Promise<void>,
): PointFormActions {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const showToast = useToast();

  function openNextForm(point: CataloguePoint): void {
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
