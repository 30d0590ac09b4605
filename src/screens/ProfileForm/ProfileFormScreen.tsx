import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CheckboxGroupField } from '../../components/form/CheckboxGroupField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { PERMISSIONS, sortPermissions } from '../../domain/permissions';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useToast } from '../../hooks/useToast';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentUser } from '../../redux/session/selectors';
import {
  useCreateProfileMutation,
  useDeleteProfileMutation,
  useUpdateProfileMutation,
  type Profile,
} from '../../services/api';
import { profileSchema } from './schema';

export function ProfileFormScreen({
  navigation,
  route,
}: AppScreenProps<'ProfileForm'>): ReactElement {
  const { t } = useTranslation();
  const profile = route.params?.profile;
  const isOwnProfile =
    useAppSelector(selectCurrentUser)?.profileId === profile?.id;
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const runMutation = useConfirmedMutation();
  const [createProfile] = useCreateProfileMutation();
  const [updateProfile] = useUpdateProfileMutation();
  const [deleteProfile] = useDeleteProfileMutation();
  const { form, submitForm, allowLeaving } = useMutationForm({
    schema: profileSchema,
    defaultValues: {
      name: profile?.name ?? '',
      permissions: sortPermissions(profile?.permissions ?? ['view']),
    },
    sendValues: profileInput =>
      profile
        ? updateProfile({ id: profile.id, profileInput }).unwrap()
        : createProfile({ profileInput }).unwrap(),
    onSaved: () => {
      showToast({ message: t('profiles.saved') });
      navigation.goBack();
    },
  });
  const isLosingAccess =
    isOwnProfile && !form.watch('permissions').includes('manage_users');

  async function confirmDeletion({ id, name }: Profile): Promise<void> {
    const isDeleted = await runMutation({
      title: t('profiles.deletion.title', { name }),
      message: t('profiles.deletion.message'),
      confirmLabel: t('common.delete'),
      successMessage: t('profiles.deletion.done'),
      sendRequest: () => deleteProfile({ id }),
    });
    if (isDeleted) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t(profile ? 'profiles.editTitle' : 'profiles.createTitle')}
      errors={form.formState.errors}
      submitButton={{ label: t('common.save'), onPress: submitForm }}
    >
      {profile && profile.userCount > 0 && (
        <Notice
          tone="primary"
          icon="people"
          message={t('profiles.effect', { count: profile.userCount })}
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label={t('profiles.name')}
        placeholder={t('profiles.namePlaceholder')}
      />
      <CheckboxGroupField
        control={form.control}
        name="permissions"
        label={t('profiles.permissionsLabel')}
        options={PERMISSIONS.map(value => ({
          value,
          label: t(`profiles.permissions.${value}.label`),
          description: t(`profiles.permissions.${value}.description`),
        }))}
      />
      {isLosingAccess && (
        <Notice tone="warning" message={t('profiles.ownAccessWarning')} />
      )}
      {profile && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('profiles.deletion.action')}
          disabledReason={
            profile.userCount > 0 ? t('profiles.deletion.inUse') : offlineReason
          }
          onPress={() => confirmDeletion(profile)}
        />
      )}
    </FormScreen>
  );
}
