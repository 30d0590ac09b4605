import { useTranslation } from 'react-i18next';

import {
  energyPointSchema,
  type EnergyPointOutput,
  type EnergyPointValues,
} from '../../domain/catalogueSchemas';
import { getPointHotspot } from '../../domain/hotspot';
import { getPlanPosition } from '../../domain/planPosition';
import { useRecordForm, type RecordForm } from '../../hooks/useRecordForm';
import type { AppStackParams } from '../../navigation/types';
import { selectEnergyPoint } from '../../redux/catalogue/selectors';
import {
  useCreateEnergyPointMutation,
  useUpdateEnergyPointMutation,
  type EnergyPoint,
} from '../../services/api';

export type EnergyPointForm = RecordForm<
  EnergyPoint,
  EnergyPointValues,
  EnergyPointOutput
>;

function toValues(point?: EnergyPoint): EnergyPointValues {
  return {
    code: point?.code ?? '',
    name: point?.name ?? '',
    // No default: the type decides who may lock the point.
    energyType: point?.energyType ?? '',
    energyMagnitude: point?.energyMagnitude ?? '',
    device: point?.device ?? '',
    method: point?.method ?? '',
    normalState: point?.normalState ?? '',
    isolatedState: point?.isolatedState ?? '',
    photoUrl: point?.photoUrl ?? '',
    planPosition: getPlanPosition(point),
    hotspot: getPointHotspot(point),
  };
}

export function useEnergyPointForm(
  { equipmentId, pointId }: AppStackParams['EnergyPointForm'],
  isUploadPending: boolean,
): EnergyPointForm {
  const { t } = useTranslation();
  const [createPoint] = useCreateEnergyPointMutation();
  const [updatePoint] = useUpdateEnergyPointMutation();

  return useRecordForm({
    schema: energyPointSchema,
    labels: t('catalogueForms.energyPoint.fields', { returnObjects: true }),
    opaqueFieldNames: ['photoUrl'],
    selectRecord: state => selectEnergyPoint(state, pointId),
    toValues,
    isUploadPending,
    sendRecord: (fields, point) =>
      point
        ? updatePoint({
            id: point.id,
            energyPointUpdate: { ...fields, version: point.version },
          }).unwrap()
        : createPoint({
            energyPointInput: { ...fields, equipmentId },
          }).unwrap(),
  });
}
