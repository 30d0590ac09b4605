import { useNavigation } from '@react-navigation/native';
import {
  addHours,
  addMilliseconds,
  differenceInMilliseconds,
  roundToNearestMinutes,
} from 'date-fns';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  permitSchema,
  type PermitFormValues,
} from '../../../domain/permitSchemas';
import { useRecordForm } from '../../../hooks/useRecordForm';
import type { AppNavigation, AppStackParams } from '../../../navigation/types';
import { selectPermit } from '../../../redux/permits/selectors';
import {
  useCreatePermitMutation,
  useUpdatePermitMutation,
  type Permit,
} from '../../../services/api';

const DEFAULT_DURATION_HOURS = 4;

interface PermitForm {
  form: UseFormReturn<PermitFormValues>;
  /** The version of the draft that a save replaces. Undefined for a new permit. */
  draft?: Permit;
  saveDraft: () => Promise<void>;
}

function getDefaultValues(draft?: Permit, equipmentId = ''): PermitFormValues {
  const start = roundToNearestMinutes(Date.now(), {
    nearestTo: 30,
    roundingMethod: 'floor',
  });
  return {
    title: draft?.title ?? '',
    description: draft?.description ?? '',
    equipmentId: draft?.equipmentId ?? equipmentId,
    plannedStart: draft?.plannedStart ?? start.toISOString(),
    plannedEnd:
      draft?.plannedEnd ??
      addHours(start, DEFAULT_DURATION_HOURS).toISOString(),
    assignedUserIds: draft?.assignedUserIds ?? [],
  };
}

/** Moves `plannedEnd` when the user changes `plannedStart`, as a calendar does. */
function useConstantDuration({
  getValues,
  setValue,
  subscribe,
}: UseFormReturn<PermitFormValues>): void {
  useEffect(() => {
    let previousStart = getValues('plannedStart');
    return subscribe({
      formState: { values: true },
      callback: ({ name, values: { plannedStart, plannedEnd } }) => {
        const offsetMs = differenceInMilliseconds(plannedStart, previousStart);
        previousStart = plannedStart;
        // A reset has no `name`, and sets both instants.
        if (name === 'plannedStart' && offsetMs !== 0) {
          setValue(
            'plannedEnd',
            addMilliseconds(plannedEnd, offsetMs).toISOString(),
          );
        }
      },
    });
  }, [getValues, setValue, subscribe]);
}

export function usePermitForm({
  permitId,
  equipmentId,
}: AppStackParams['PermitForm'] = {}): PermitForm {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const [createPermit] = useCreatePermitMutation();
  const [updatePermit] = useUpdatePermitMutation();
  const {
    form,
    record: draft,
    saveRecord,
  } = useRecordForm<Permit, PermitFormValues, PermitFormValues>({
    schema: permitSchema,
    labels: {
      title: t('permitForm.title'),
      description: t('permitForm.description'),
      equipmentId: t('permitForm.equipment'),
      plannedStart: t('permitForm.plannedStart'),
      plannedEnd: t('permitForm.plannedEnd'),
      assignedUserIds: t('permits.crew.title'),
    },
    opaqueFieldNames: ['equipmentId', 'plannedStart', 'plannedEnd'],
    // Saving also moves the draft to the current tree version.
    shouldSendUnchanged: true,
    selectRecord: state =>
      permitId ? selectPermit(state, permitId) : undefined,
    toValues: permit => getDefaultValues(permit, equipmentId),
    sendRecord: (values, permit) =>
      permit
        ? updatePermit({
            id: permit.id,
            permitUpdate: { ...values, version: permit.version },
          }).unwrap()
        : createPermit({ permitInput: values }).unwrap(),
  });
  useConstantDuration(form);

  function leaveForm({ id }: Permit): void {
    if (draft) {
      navigation.goBack();
    } else {
      navigation.replace('PermitDetail', { permitId: id });
    }
  }

  return { form, draft, saveDraft: () => saveRecord(leaveForm) };
}
