import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '../../components/form/PhotoField';
import { PointScopeNotice } from '../../components/form/PointScopeNotice';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { TagField } from '../../components/form/TagField';
import { SectionHeader } from '../../components/SectionHeader';
import { usePointFormActions } from '../../hooks/usePointFormActions';
import type { AppScreenProps } from '../../navigation/types';
import { selectEquipment } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { HotspotField } from './components/HotspotField';
import { IsolationFields } from './components/IsolationFields';
import { PlanPositionField } from './components/PlanPositionField';
import { SourceFields } from './components/SourceFields';
import { useEnergyPointForm } from './useEnergyPointForm';

export function EnergyPointFormScreen({
  route: { params },
}: AppScreenProps<'EnergyPointForm'>): ReactElement {
  const { t } = useTranslation();
  const text = t('catalogueForms.energyPoint', { returnObjects: true });
  const equipment = useAppSelector(state =>
    selectEquipment(state, params.equipmentId),
  );
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const { form, record, saveRecord } = useEnergyPointForm(
    params,
    isPhotoPending,
  );
  const { control, formState } = form;
  const actions = usePointFormActions(params.equipmentId, saveRecord);

  return (
    <RecordFormScreen
      title={record ? text.editTitle : text.createTitle}
      eyebrow={equipment?.code}
      formState={formState}
      onSave={actions.saveAndClose}
      continueButton={
        record
          ? undefined
          : { label: text.saveAndAddTest, onPress: actions.saveAndContinue }
      }
      disabledReason={isPhotoPending ? t('media.pendingReason') : undefined}
    >
      <PointScopeNotice equipment={equipment} pointId={record?.id} />
      <SourceFields form={form} />
      <SectionHeader title={text.sections.isolation} />
      <IsolationFields form={form} record={record} />
      <SectionHeader title={text.sections.position} />
      <PhotoField
        control={control}
        name="photoUrl"
        label={t('catalogueForms.optional', { label: text.fields.photoUrl })}
        onPendingChange={setIsPhotoPending}
      />
      <PlanPositionField control={control} name="planPosition" {...params} />
      <HotspotField control={control} name="hotspot" {...params} />
      <TagField
        hasTag={Boolean(record?.tagUid)}
        isDisabled={isPhotoPending || formState.isSubmitting}
        onPress={actions.saveAndWriteTag}
      />
    </RecordFormScreen>
  );
}
