import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CrewPicker } from '../../components/CrewPicker';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { OmittedPointsNotice } from '../../components/OmittedPointsNotice';
import { usePublishedTree } from '../../hooks/usePublishedTree';
import type { AppScreenProps } from '../../navigation/types';
import { selectEquipment } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import { EquipmentField } from './components/EquipmentField';
import { TreePreview } from './components/TreePreview';
import { usePermitForm } from './hooks/usePermitForm';

export function PermitFormScreen({
  route,
}: AppScreenProps<'PermitForm'>): ReactElement {
  const { t } = useTranslation();
  const { form, draft, saveDraft } = usePermitForm(route.params);
  const { control, formState } = form;
  const equipmentId = form.watch('equipmentId');
  const equipment = useAppSelector(state =>
    selectEquipment(state, equipmentId),
  );
  const tree = usePublishedTree(equipment);

  return (
    <FormScreen
      title={t(draft ? 'permitForm.editTitle' : 'permitForm.createTitle')}
      errors={formState.errors}
      submitButton={{ label: t('permitForm.save'), onPress: saveDraft }}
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
      <OmittedPointsNotice
        equipmentId={equipmentId}
        steps={tree.steps}
        stepSource="tree"
      />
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
        label={t('catalogueForms.optional', {
          label: t('permitForm.description'),
        })}
        multiline
      />
    </FormScreen>
  );
}
