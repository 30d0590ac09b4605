import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxGroupField } from '../../components/form/CheckboxGroupField';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { PERMISSIONS, sortPermissions } from '../../domain/permissions';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useToast } from '../../hooks/useToast';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentUser } from '../../redux/session/selectors';
import {
  useCreateProfileMutation,
  useDeleteProfileMutation,
  useUpdateProfileMutation,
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

  return (
    <FormScreen
      title={t(profile ? 'profiles.editTitle' : 'profiles.add')}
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
        <DeleteRecordButton
          label={t('profiles.deletion.action')}
          disabledReason={
            profile.userCount > 0 ? t('profiles.deletion.inUse') : undefined
          }
          deletion={{
            title: t('profiles.deletion.title', { name: profile.name }),
            message: t('profiles.deletion.message'),
            successMessage: t('profiles.deletion.done'),
            sendRequest: () => deleteProfile({ id: profile.id }),
          }}
          allowLeaving={allowLeaving}
        />
      )}
    </FormScreen>
  );
}
