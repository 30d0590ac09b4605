import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EnergyTypeBadges } from '../../components/EnergyTypeBadges';
import { GroupedRow } from '../../components/GroupedRow';
import { IconCircle } from '../../components/IconCircle';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { QueryListScreen } from '../../components/QueryListScreen';
import { joinDetails } from '../../i18n/format';
import { formatEnergyTypes, formatValidityDays } from '../../i18n/peopleText';
import type { AppScreenProps } from '../../navigation/types';
import {
  useListQualificationTypesQuery,
  type QualificationType,
} from '../../services/api';
import { NoQualificationTypes } from '../../components/people/NoQualificationTypes';

export function QualificationTypesScreen({
  navigation,
}: AppScreenProps<'QualificationTypes'>): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'qualifications.types',
  });
  const query = useListQualificationTypesQuery();

  function renderType(qualificationType: QualificationType): ReactElement {
    const { name, energyTypes, validityDays } = qualificationType;
    const subtitle = t('validFor', {
      duration: formatValidityDays(validityDays),
    });
    return (
      <ListRow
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
    <QueryListScreen
      title={t('title')}
      introduction={t('introduction')}
      addButton={{
        label: t('add'),
        onPress: () => navigation.navigate('QualificationTypeForm'),
      }}
      query={query}
      empty={<NoQualificationTypes />}
    >
      {(types, listProps) => (
        <List
          {...listProps}
          data={types}
          keyExtractor={type => type.id}
          renderItem={({ item, index }) => (
            <GroupedRow
              isFirst={index === 0}
              isLast={index === types.length - 1}
            >
              {renderType(item)}
            </GroupedRow>
          )}
        />
      )}
    </QueryListScreen>
  );
}
