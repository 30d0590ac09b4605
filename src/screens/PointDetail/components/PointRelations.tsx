import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CataloguePointRow } from '../../../components/CataloguePointRow';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { NoTestsRow } from '../../../components/NoTestsRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinDetails } from '../../../i18n/format';
import {
  selectEnergyPointTests,
  selectEquipment,
  selectLocation,
} from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { EnergyPoint } from '../../../services/api';

interface PointRelationsProps {
  pointId: string;
  /** The point itself, or the energy point of a test point. */
  energyPoint: EnergyPoint;
  canAddTest: boolean;
}

/** Links to the point's tests or energy point, and to its equipment. */
export function PointRelations({
  pointId,
  energyPoint,
  canAddTest,
}: PointRelationsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const testPoints = useAppSelector(state =>
    selectEnergyPointTests(state, pointId),
  );
  const equipment = useAppSelector(state =>
    selectEquipment(state, energyPoint.equipmentId),
  );
  const location = useAppSelector(
    state => equipment && selectLocation(state, equipment.locationId),
  );
  const addTestAction = {
    label: t('common.add'),
    accessibleName: t('catalogueForms.testPoint.createTitle'),
    onPress: (): void =>
      navigation.navigate('TestPointForm', {
        equipmentId: energyPoint.equipmentId,
        energyPointId: energyPoint.id,
      }),
  };

  return (
    <>
      {(testPoints.length > 0 || canAddTest) && (
        <>
          <SectionHeader
            title={t('catalogue.point.tests')}
            action={canAddTest ? addTestAction : undefined}
          />
          <RowGroup>
            {testPoints.length === 0 && <NoTestsRow />}
            {testPoints.map(testPoint => (
              <CataloguePointRow key={testPoint.id} point={testPoint} />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={t('catalogue.point.belongsTo')} />
      <RowGroup>
        {energyPoint.id !== pointId && (
          <CataloguePointRow point={energyPoint} />
        )}
        {equipment && (
          <ListRow
            title={joinDetails(equipment.code, equipment.name)}
            subtitle={location?.path}
            leading={<IconCircle icon="cube-outline" />}
            onPress={() =>
              navigation.navigate('EquipmentDetail', {
                equipmentId: equipment.id,
              })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
