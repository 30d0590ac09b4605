import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { NfcSettingsButton } from '../../components/nfc/NfcSettingsButton';
import { TagPointRow } from '../../components/nfc/TagPointRow';
import {
  getErrorStatus,
  getListeningStatus,
  isNfcUnavailable,
  type TagStatus,
} from '../../components/nfc/tagStatus';
import { TagStatusPanel } from '../../components/nfc/TagStatusPanel';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import type { CataloguePoint } from '../../domain/cataloguePoint';
import { i18n } from '../../i18n';
import { useTagProtection, type TagProtection } from './useTagProtection';

interface PointTagProtectionProps {
  header: ReactNode;
  point: CataloguePoint;
  tagUid: string;
}

function getProtectionStatus({
  state,
  stage,
  availability,
}: TagProtection): TagStatus {
  if (state.status === 'protected') {
    return {
      tone: 'success',
      icon: 'checkmark',
      ...i18n.t('nfc.protection.done', { returnObjects: true }),
    };
  }
  if (isNfcUnavailable(availability)) {
    return getErrorStatus(`nfc_${availability}`);
  }
  if (state.status === 'failed') {
    return getErrorStatus(state.errorCode);
  }
  return state.status === 'protecting'
    ? getListeningStatus(stage)
    : {
        tone: 'warning',
        icon: 'key-outline',
        ...i18n.t('nfc.protection.intro', { returnObjects: true }),
      };
}

export function PointTagProtection({
  header,
  point,
  tagUid,
}: PointTagProtectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const protection = useTagProtection(point, tagUid);
  const { state, availability, startProtection } = protection;
  const needsConfirmation =
    availability === 'enabled' && state.status === 'unconfirmed';

  const footer =
    state.status === 'protected' ? (
      <Button label={t('common.done')} onPress={navigation.goBack} />
    ) : (
      <>
        {availability === 'disabled' && <NfcSettingsButton />}
        {needsConfirmation && (
          <Button
            label={t('nfc.protection.confirm')}
            variant="danger"
            onPress={startProtection}
          />
        )}
        {availability === 'enabled' && state.status === 'failed' && (
          <Button
            label={t('nfc.tryAgain')}
            icon="refresh"
            onPress={startProtection}
          />
        )}
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={navigation.goBack}
        />
      </>
    );

  return (
    <Screen header={header} footer={footer}>
      <RowGroup>
        <TagPointRow point={point} />
      </RowGroup>
      <TagStatusPanel {...getProtectionStatus(protection)} />
      {needsConfirmation && (
        <Notice
          tone="warning"
          title={t('nfc.protection.warningTitle')}
          message={t('nfc.protection.warningMessage', {
            pointCode: point.code,
          })}
        />
      )}
    </Screen>
  );
}
