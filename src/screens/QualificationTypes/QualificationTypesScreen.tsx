import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EnergyTypeBadges } from '../../components/EnergyTypeBadges';
import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { joinDetails } from '../../i18n/format';
import { formatEnergyTypes, formatValidityDays } from '../../i18n/peopleText';
import type { AppScreenProps } from '../../navigation/types';
import {
  useListQualificationTypesQuery,
  type QualificationType,
} from '../../services/api';
import { NoQualificationTypes } from './components/NoQualificationTypes';

export function QualificationTypesScreen({
  navigation,
}: AppScreenProps<'QualificationTypes'>): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'qualifications.types',
  });
  const query = useListQualificationTypesQuery();

  function renderType(qualificationType: QualificationType): ReactElement {
    const { id, name, energyTypes, validityDays } = qualificationType;
    const subtitle = t('validFor', {
      duration: formatValidityDays(validityDays),
    });
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={subtitle}
        label={joinDetails(name, subtitle, formatEnergyTypes(energyTypes))}
        leading={<IconCircle icon="school-outline" />}
        onPress={() =>
          navigation.navigate('QualificationTypeForm', { qualificationType })
        }
      >
        <EnergyTypeBadges energyTypes={energyTypes} />
      </ListRow>
    );
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header
          title={t('title')}
          onBack={navigation.goBack}
          actions={
            <HeaderButton
              icon="add"
              label={t('createTitle')}
              onPress={() => navigation.navigate('QualificationTypeForm')}
            />
          }
        />
      }
    >
      <QueryContent query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>{items.map(renderType)}</RowGroup>
          ) : (
            <NoQualificationTypes />
          )
        }
      </QueryContent>
    </Screen>
  );
}
