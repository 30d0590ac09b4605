import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhoneField } from '../../components/form/PhoneField';
import { RadioGroupField } from '../../components/form/RadioGroupField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { personSchema } from '../../domain/accountSchemas';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useToast } from '../../hooks/useToast';
import { formatPermissions } from '../../i18n/peopleText';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectUserId } from '../../redux/session/selectors';
import { useListProfilesQuery } from '../../services/api';
import { useSavePerson } from './useSavePerson';

export function PersonFormScreen({
  navigation,
  route,
}: AppScreenProps<'PersonForm'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = route.params?.user;
  const isOwnAccount = useAppSelector(selectUserId) === user?.id;
  const profilesQuery = useListProfilesQuery();
  const { form, submitForm } = useMutationForm({
    schema: personSchema,
    defaultValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      phone: user?.phone ?? '',
      profileId: user?.profileId ?? '',
    },
    sendValues: useSavePerson(user?.id),
    onSaved: ({ id, email }) => {
      if (user) {
        showToast({ message: t('people.form.saved') });
        navigation.goBack();
      } else {
        showToast({ message: t('people.form.invited', { email }) });
        navigation.replace('Person', { userId: id });
      }
    },
  });
  const { control, setFocus } = form;
  const profileId = form.watch('profileId');
  const profile = profilesQuery.data?.items.find(({ id }) => id === profileId);
  const isLosingAccess =
    isOwnAccount && profile && !profile.permissions.includes('manage_users');

  return (
    <FormScreen
      title={t(user ? 'people.form.editTitle' : 'people.form.createTitle')}
      errors={form.formState.errors}
      submitButton={{
        label: t(user ? 'common.save' : 'people.form.invite'),
        onPress: submitForm,
      }}
    >
      <TextField
        control={control}
        name="name"
        label={t('people.form.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        label={t('people.form.email')}
        hint={t(user ? 'people.form.emailHint' : 'people.form.inviteHint')}
        autoComplete="off"
        onSubmitEditing={() => setFocus('phone')}
      />
      <PhoneField control={control} name="phone" />
      <QueryContent query={profilesQuery}>
        {({ items }) => (
          <RadioGroupField
            control={control}
            name="profileId"
            label={t('people.form.profile')}
            options={items.map(({ id, name, permissions }) => ({
              value: id,
              label: name,
              description: formatPermissions(permissions),
            }))}
          />
        )}
      </QueryContent>
      {isLosingAccess && (
        <Notice tone="warning" message={t('profiles.ownAccessWarning')} />
      )}
    </FormScreen>
  );
}
