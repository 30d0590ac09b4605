import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  addHours,
  addMilliseconds,
  differenceInMilliseconds,
  roundToNearestMinutes,
} from 'date-fns';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  permitSchema,
  type PermitFormValues,
} from '../../../domain/permitSchemas';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { AppNavigation, AppStackParams } from '../../../navigation/types';
import { useAppStore } from '../../../redux/hooks';
import { selectPermit } from '../../../redux/permits/selectors';
import { syncNow } from '../../../redux/sync/thunks';
import {
  useCreatePermitMutation,
  useUpdatePermitMutation,
  type Permit,
} from '../../../services/api';
import { toApiError } from '../../../services/apiError';
import { setFormErrors } from '../../../services/errorMessages';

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
    roundingMethod: 'ceil',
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

/** Moves `plannedEnd` with `plannedStart`, as a calendar does. */
function useConstantDuration({
  control,
  getValues,
  setValue,
}: UseFormReturn<PermitFormValues>): void {
  const plannedStart = useWatch({ control, name: 'plannedStart' });
  const previousStart = useRef(plannedStart);

  useEffect(() => {
    const offsetMs = differenceInMilliseconds(
      plannedStart,
      previousStart.current,
    );
    previousStart.current = plannedStart;
    if (offsetMs !== 0) {
      setValue(
        'plannedEnd',
        addMilliseconds(getValues('plannedEnd'), offsetMs).toISOString(),
      );
    }
  }, [plannedStart, getValues, setValue]);
}

export function usePermitForm({
  permitId,
  equipmentId,
}: AppStackParams['PermitForm'] = {}): PermitForm {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const store = useAppStore();
  const [createPermit] = useCreatePermitMutation();
  const [updatePermit] = useUpdatePermitMutation();
  // Read once: following live updates would overwrite another issuer's edit without a conflict.
  const [draft, setDraft] = useState(readCachedDraft);
  const form = useForm({
    resolver: zodResolver(permitSchema),
    defaultValues: getDefaultValues(draft, equipmentId),
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  useConstantDuration(form);

  function readCachedDraft(): Permit | undefined {
    return permitId ? selectPermit(store.getState(), permitId) : undefined;
  }

  async function showSaveError(error: unknown): Promise<void> {
    if (toApiError(error).code !== 'version_conflict') {
      setFormErrors(form, error);
      return;
    }
    await store.dispatch(syncNow());
    setDraft(readCachedDraft() ?? draft);
    form.setError('root.server', {
      message: t('permitForm.errors.versionConflict'),
    });
  }

  async function submitValues(values: PermitFormValues): Promise<void> {
    try {
      if (draft) {
        await updatePermit({
          id: draft.id,
          permitUpdate: { ...values, version: draft.version },
        }).unwrap();
        allowLeaving();
        navigation.goBack();
      } else {
        const permit = await createPermit({ permitInput: values }).unwrap();
        allowLeaving();
        navigation.replace('PermitDetail', { permitId: permit.id });
      }
    } catch (error) {
      await showSaveError(error);
    }
  }

  return { form, draft, saveDraft: form.handleSubmit(submitValues) };
}
