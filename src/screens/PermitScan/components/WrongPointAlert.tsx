import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { joinDetails } from '../../../i18n/format';
import { findPointEquipment } from '../../../redux/catalogue/findPointEquipment';
import { selectCatalogue } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { Permit } from '../../../services/api';
import { useStyles } from '../styles';

interface WrongPointAlertProps {
  point: CataloguePoint;
  permit: Permit;
}

/** Locking a point outside `permit` leaves the permit's equipment energised, so this result is the most prominent. */
export function WrongPointAlert({
  point,
  permit,
}: WrongPointAlertProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const equipment = useAppSelector(state =>
    findPointEquipment(selectCatalogue(state), point),
  );
  const title = t('scan.notInPermit.title');
  const subtitle = t('scan.notInPermit.subtitle', { code: point.code });
  useAnnouncement([title, subtitle]);

  return (
    <>
      <View accessible role="alert" style={styles.alert}>
        <View style={styles.alertIcon}>
          <Icon name="hand-left" size={64} color="onDangerFill" />
        </View>
        <Text variant="display" color="onDangerFill" isCentered>
          {title}
        </Text>
        <Text variant="heading" color="onDangerFill" isCentered>
          {subtitle}
        </Text>
        <Text color="onDangerFill" isCentered>
          {t('scan.notInPermit.message')}
        </Text>
      </View>
      <RowGroup>
        <View accessible style={styles.comparisonRow}>
          <Text variant="detail" color="textSecondary">
            {t('scan.notInPermit.scanned', { code: point.code })}
          </Text>
          <Text variant="bodyStrong">
            {joinDetails(equipment?.code, equipment?.name)}
          </Text>
        </View>
        <View accessible style={styles.comparisonRow}>
          <Text variant="detail" color="textSecondary">
            {t('scan.notInPermit.expected', { number: permit.number })}
          </Text>
          <Text variant="bodyStrong">
            {joinDetails(permit.equipmentCode, permit.equipmentName)}
          </Text>
        </View>
      </RowGroup>
      <Text variant="detail" color="textSecondary" isCentered>
        {t('scan.notInPermit.advice')}
      </Text>
    </>
  );
}
