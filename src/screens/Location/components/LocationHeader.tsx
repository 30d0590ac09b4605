import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/Header';
import { HeaderMenu } from '../../../components/HeaderMenu';
import { HeaderSummary } from '../../../components/HeaderSummary';
import { useLocationActions } from '../../../hooks/useLocationActions';
import { formatLocationKind } from '../../../i18n/formatLocationKind';
import { formatTimeZoneCity } from '../../../i18n/formatTimeZoneCity';
import { selectLocation } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { Location } from '../../../services/api';

interface LocationHeaderProps {
  location: Location;
  canEdit: boolean;
}

export function LocationHeader({
  location,
  canEdit,
}: LocationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, kind, parentId, timeZone } = location;
  const parent = useAppSelector(state => selectLocation(state, parentId));
  const actions = useLocationActions(location, {
    onDeleted: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <Header
      title={formatLocationKind(kind)}
      onBack={navigation.goBack}
      actions={
        canEdit && (
          <HeaderMenu
            label={t('catalogue.actionsFor', { name })}
            title={name}
            actions={actions}
          />
        )
      }
    >
      <HeaderSummary
        title={name}
        subtitle={
          timeZone
            ? t('plant.location.timeZone', {
                city: formatTimeZoneCity(timeZone),
              })
            : parent?.path
        }
      />
    </Header>
  );
}
