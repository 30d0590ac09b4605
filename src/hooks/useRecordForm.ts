import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { z } from 'zod';

import { formatList } from '../i18n/format';
import { useAppStore } from '../redux/hooks';
import { syncNow } from '../redux/sync/thunks';
import type { RootState } from '../redux/types';
import { toApiError } from '../services/apiError';
import { setFormErrors } from '../services/errorMessages';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface RecordFormOptions<Saved, Values, Output> {
  schema: z.ZodType<Output, Values>;
  /** Selects the record to edit, or undefined to create one. */
  selectRecord: (state: RootState) => Saved | undefined;
  toValues: (record?: Saved) => NoInfer<Values>;
  /** Updates `record` at its version, or creates a record. */
  sendRecord: (output: Output, record?: Saved) => Promise<Saved>;
  labels: Record<keyof NoInfer<Values>, string>;
  /** Fields whose string value is an id or an ISO instant, which a message must not quote. */
  opaqueFieldNames: (keyof NoInfer<Values>)[];
  /** By default, saving an unchanged form sends no request. */
  shouldSendUnchanged?: boolean;
  /** An image that is not uploaded yet is unsaved input, although no field holds it. */
  isUploadPending?: boolean;
}

export interface RecordForm<Saved, Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The version that a save replaces. Undefined for a new record. */
  record?: Saved;
  /** Validates and saves. `onSaved` must leave the screen. */
  saveRecord: (onSaved: (record: Saved) => void) => Promise<void>;
}

interface SaveOutcome<Saved> {
  savedRecord?: Saved;
  /** The record as another user saved it, if that prevented the save. */
  conflictingRecord?: Saved;
}

function listChangedFields<Values extends FieldValues>(
  before: Values,
  after: Values,
): Path<Values>[] {
  return (Object.keys(before) as Path<Values>[]).filter(
    name => !shallowEqual(before[name], after[name]),
  );
}

/**
 * A form that creates or edits a versioned record. After a `version_conflict` it does a
 * three-way merge: the fields that the user changed keep their input, the others take the
 * server's values, and the user reviews the result before saving again.
 */
export function useRecordForm<
  Saved extends { version: number },
  Values extends FieldValues,
  Output extends FieldValues,
>({
  schema,
  selectRecord,
  toValues,
  sendRecord,
  labels,
  opaqueFieldNames,
  shouldSendUnchanged = false,
  isUploadPending = false,
}: RecordFormOptions<Saved, Values, Output>): RecordForm<
  Saved,
  Values,
  Output
> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  // Read once: following the cache would overwrite another user's edit without a conflict.
  const [record, setRecord] = useState(() => selectRecord(store.getState()));
  const form = useForm<Values, unknown, Output>({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    defaultValues: toValues(record) as DefaultValues<Values>,
  });
  const { isDirty } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty || isUploadPending);

  function describeOverlap(name: Path<Values>, text: unknown): string {
    return text && typeof text === 'string' && !opaqueFieldNames.includes(name)
      ? t('catalogueForms.conflict.sameText', { text })
      : t('catalogueForms.conflict.sameField');
  }

  function mergeRecord(latestRecord: Saved): void {
    const latestValues = toValues(latestRecord);
    const localValues = form.getValues();
    const localNames = listChangedFields(toValues(record), localValues);
    const remoteNames = listChangedFields(toValues(record), latestValues);
    const localChanges = Object.fromEntries(
      localNames.map(name => [name, localValues[name]]),
    );

    setRecord(latestRecord);
    // keepDirtyValues would merge inside a position, and pair one plan with another's coordinates.
    form.reset(latestValues, { keepIsSubmitted: true });
    form.reset(
      { ...latestValues, ...localChanges },
      { keepDefaultValues: true, keepIsSubmitted: true },
    );

    const fields = formatList(remoteNames.map(name => labels[name]));
    form.setError('root.conflict', {
      message: t('catalogueForms.conflict.merged', { fields }),
    });
    listChangedFields(latestValues, localValues)
      .filter(name => localNames.includes(name) && remoteNames.includes(name))
      .forEach(name =>
        form.setError(name, {
          message: describeOverlap(name, latestValues[name]),
        }),
      );
  }

  async function sendOutput(output: Output): Promise<SaveOutcome<Saved>> {
    if (record && !isDirty && !shouldSendUnchanged) {
      return { savedRecord: record };
    }
    try {
      return { savedRecord: await sendRecord(output, record) };
    } catch (error) {
      if (toApiError(error).code !== 'version_conflict') {
        throw error;
      }
      await store.dispatch(syncNow());
      const latestRecord = selectRecord(store.getState());
      if (!latestRecord || latestRecord.version === record?.version) {
        throw error;
      }
      const remoteNames = listChangedFields(
        toValues(record),
        toValues(latestRecord),
      );
      // Binding a tag also raises the version, without changing a field of the form.
      return remoteNames.length === 0
        ? { savedRecord: await sendRecord(output, latestRecord) }
        : { conflictingRecord: latestRecord };
    }
  }

  async function saveRecord(onSaved: (record: Saved) => void): Promise<void> {
    const outcome = await form.handleSubmit(output =>
      sendOutput(output).catch(error => setFormErrors(form, error)),
    )();
    // The merge follows handleSubmit, because a reset inside it discards the submission state.
    if (outcome?.conflictingRecord) {
      mergeRecord(outcome.conflictingRecord);
    } else if (outcome?.savedRecord && navigation.isFocused()) {
      allowLeaving();
      onSaved(outcome.savedRecord);
    }
  }

  return { form, record, saveRecord };
}
