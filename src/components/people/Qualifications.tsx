import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '../../hooks/useHasPermission';
import type { UserDetail } from '../../services/api';
import { EligibilityCard } from './EligibilityCard';
import {
  listHealthRecords,
  listTrainingRecords,
  type QualificationRecord,
} from './qualificationRecords';
import { RecordSection } from './RecordSection';
import { RecordSheet } from './RecordSheet';

/** What a user may lock, and the records that decide it. Only an administrator can change them. */
export function Qualifications({
  detail,
}: {
  detail: UserDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = useHasPermission('manage_users');
  const [openRecord, setOpenRecord] = useState<QualificationRecord>();
  const { user } = detail;

  const hasCertificate = detail.healthCertificates.length > 0;
  const addCertificateAction = {
    label: t(hasCertificate ? 'qualifications.renew' : 'common.add'),
    accessibleName: t(
      `qualifications.health.${hasCertificate ? 'renew' : 'add'}`,
    ),
    onPress: () => navigation.navigate('HealthCertificateForm', { user }),
  };
  const addTrainingAction = {
    label: t('common.add'),
    accessibleName: t('qualifications.training.add'),
    onPress: () => navigation.navigate('TrainingForm', { user }),
  };

  return (
    <>
      <EligibilityCard detail={detail} />
      <RecordSection
        kind="health"
        records={listHealthRecords(detail)}
        addAction={isEditable ? addCertificateAction : undefined}
        onSelect={setOpenRecord}
      />
      <RecordSection
        kind="training"
        records={listTrainingRecords(detail)}
        addAction={isEditable ? addTrainingAction : undefined}
        onSelect={setOpenRecord}
      />
      {openRecord && (
        <RecordSheet
          record={openRecord}
          user={user}
          isEditable={isEditable}
          onClose={() => setOpenRecord(undefined)}
        />
      )}
    </>
  );
}
