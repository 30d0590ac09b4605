import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CrewPicker } from '../../components/CrewPicker';
import { DateTimeField } from '../../components/form/DateTimeField';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import type { AppScreenProps } from '../../navigation/types';
import { selectEquipment } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { EquipmentField } from './components/EquipmentField';
import { TreePreview } from './components/TreePreview';
import { usePermitForm } from './hooks/usePermitForm';
import { usePublishedTree } from './hooks/usePublishedTree';

export function PermitFormScreen({
  navigation,
  route,
}: AppScreenProps<'PermitForm'>): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { form, draft, saveDraft } = usePermitForm(route.params);
  const { control, formState } = form;
  const equipmentId = form.watch('equipmentId');
  const equipment = useAppSelector(state =>
    selectEquipment(state, equipmentId),
  );
  const tree = usePublishedTree(equipment);

  // The invalid field may be scrolled out of view, so the footer repeats that saving failed.
  const hasErrors = Object.keys(formState.errors).length > 0;

  return (
    <Screen
      header={
        <Header
          title={t(draft ? 'permitForm.editTitle' : 'permitForm.createTitle')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {hasErrors && (
            <Notice
              tone="danger"
              title={t('permitForm.notSaved')}
              message={
                formState.errors.root?.server?.message ??
                t('permitForm.checkFields')
              }
            />
          )}
          <Button
            label={t('permitForm.save')}
            onPress={saveDraft}
            disabledReason={offlineReason}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('permitForm.title')}
        placeholder={t('permitForm.titlePlaceholder')}
      />
      <EquipmentField control={control} />
      {equipment && (
        <TreePreview
          tree={tree}
          version={equipment.treeVersion}
          draftVersion={
            draft?.equipmentId === equipment.id ? draft.treeVersion : undefined
          }
        />
      )}
      <DateTimeField
        control={control}
        name="plannedStart"
        label={t('permitForm.plannedStart')}
      />
      <DateTimeField
        control={control}
        name="plannedEnd"
        label={t('permitForm.plannedEnd')}
      />
      <Controller
        control={control}
        name="assignedUserIds"
        render={({ field, fieldState }) => (
          <CrewPicker
            userIds={field.value}
            onChange={field.onChange}
            siteId={equipment?.siteId}
            energyTypes={[
              ...new Set(tree.energyPoints.map(point => point.energyType)),
            ]}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <TextField
        control={control}
        name="description"
        label={t('permitForm.description')}
        multiline
      />
    </Screen>
  );
}
