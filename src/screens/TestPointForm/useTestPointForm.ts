import { useTranslation } from 'react-i18next';

import {
  testPointSchema,
  type TestPointOutput,
  type TestPointValues,
} from '../../domain/catalogueSchemas';
import { useRecordForm, type RecordForm } from '../../hooks/useRecordForm';
import { formatReading } from '../../i18n/format';
import type { AppStackParams } from '../../navigation/types';
import {
  selectEnergyPoint,
  selectEnergyPointTests,
  selectTestPoint,
} from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { RootState } from '../../redux/types';
import {
  useCreateTestPointMutation,
  useUpdateTestPointMutation,
  type TestPoint,
} from '../../services/api';

export type TestPointForm = RecordForm<
  TestPoint,
  TestPointValues,
  TestPointOutput
>;

/** "Q-101-T1" for the first test of Q-101. */
function selectDefaultCode(state: RootState, energyPointId?: string): string {
  const energyPoint = selectEnergyPoint(state, energyPointId);
  const testCount = selectEnergyPointTests(state, energyPointId).length;
  return energyPoint ? `${energyPoint.code}-T${testCount + 1}` : '';
}

export function useTestPointForm({
  energyPointId,
  pointId,
}: AppStackParams['TestPointForm']): TestPointForm {
  const { t } = useTranslation();
  const [createPoint] = useCreateTestPointMutation();
  const [updatePoint] = useUpdateTestPointMutation();
  const defaultCode = useAppSelector(state =>
    selectDefaultCode(state, energyPointId),
  );

  function toValues(point?: TestPoint): TestPointValues {
    return {
      energyPointId: point?.energyPointId ?? energyPointId ?? '',
      code: point?.code ?? defaultCode,
      kind: point?.kind ?? 'measurement',
      method: point?.method ?? '',
      expectedValue: formatReading(point?.expectedValue ?? 0),
      unit: point?.unit ?? '',
      // No default: the tolerance decides which readings count as zero energy.
      tolerance:
        point?.kind === 'measurement' ? formatReading(point.tolerance) : '',
      instrument: point?.instrument ?? '',
    };
  }

  function sendRecord(
    input: TestPointOutput,
    point?: TestPoint,
  ): Promise<TestPoint> {
    if (!point) {
      return createPoint({ testPointInput: input }).unwrap();
    }
    const { energyPointId: _energyPointId, ...fields } = input;
    return updatePoint({
      id: point.id,
      testPointUpdate: { ...fields, version: point.version },
    }).unwrap();
  }

  return useRecordForm({
    schema: testPointSchema,
    labels: t('catalogueForms.testPoint.fields', { returnObjects: true }),
    opaqueFieldNames: ['energyPointId', 'kind'],
    selectRecord: state => selectTestPoint(state, pointId),
    toValues,
    sendRecord,
  });
}
