import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import {
  useDeleteHealthCertificateMutation,
  useDeleteTrainingMutation,
  type User,
} from '../../services/api';
import { Badge } from '../Badge';
import { BadgeGroup } from '../BadgeGroup';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DetailRow } from '../DetailRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { ZoomablePhoto } from '../ZoomablePhoto';
import type { QualificationRecord } from './qualificationRecords';
import { getValidityBadge } from './validityBadge';

interface RecordSheetProps {
  record: QualificationRecord;
  user: User;
  isEditable: boolean;
  onClose: () => void;
}

export function RecordSheet({
  record,
  user,
  isEditable,
  onClose,
}: RecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const runMutation = useConfirmedMutation();
  const [deleteTraining] = useDeleteTrainingMutation();
  const [deleteCertificate] = useDeleteHealthCertificateMutation();
  const { id, title, training } = record;

  async function deleteRecord(): Promise<void> {
    const isDeleted = await runMutation({
      title: t('qualifications.deletion.title', { title }),
      message: t('qualifications.deletion.message', { name: user.name }),
      confirmLabel: t('qualifications.deletion.action'),
      successMessage: t('qualifications.deletion.done'),
      sendRequest: () =>
        training ? deleteTraining({ id }) : deleteCertificate({ id }),
    });
    if (isDeleted) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      label={title}
      title={title}
      onClose={onClose}
      footer={
        <>
          {isEditable && training && (
            <Button
              icon="refresh"
              label={t('qualifications.renew')}
              onPress={() =>
                navigation.navigate('TrainingForm', {
                  user,
                  qualificationTypeId: training.qualificationTypeId,
                })
              }
            />
          )}
          <ButtonRow>
            {isEditable && (
              <Button
                variant="secondary"
                icon="trash-outline"
                label={t('common.delete')}
                disabledReason={offlineReason}
                onPress={deleteRecord}
              />
            )}
            <Button
              variant="secondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </ButtonRow>
        </>
      }
    >
      <BadgeGroup>
        <Badge {...getValidityBadge(record.validity)} />
      </BadgeGroup>
      <RowGroup>
        {record.details.map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </RowGroup>
      {training?.documentUrl ? (
        <ZoomablePhoto
          url={training.documentUrl}
          label={t('qualifications.training.documentLabel', { title })}
        />
      ) : null}
    </Sheet>
  );
}
