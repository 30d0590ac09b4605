import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { CheckboxGroupField } from '../../../components/form/CheckboxGroupField';
import { FormScreen } from '../../../components/form/FormScreen';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { describeScope, formatScope } from '../../../i18n/apiKeyText';
import { selectAllPeople } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import {
  useCreateApiKeyMutation,
  type CreatedApiKey,
} from '../../../services/api';
import { API_KEY_SCOPES, apiKeySchema, isUserRequired } from '../schema';

interface ApiKeyFormProps {
  onCreated: (apiKey: CreatedApiKey) => void;
}

export function ApiKeyForm({ onCreated }: ApiKeyFormProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'integrations' });
  const people = useAppSelector(selectAllPeople);
  const [createApiKey] = useCreateApiKeyMutation();
  const { form, submitForm } = useMutationForm({
    schema: apiKeySchema,
    defaultValues: { name: '', scopes: ['permits:read'], userId: '' },
    sendValues: apiKeyInput => createApiKey({ apiKeyInput }).unwrap(),
    onSaved: onCreated,
  });
  const { control } = form;

  return (
    <FormScreen
      title={t('form.title')}
      errors={form.formState.errors}
      submitButton={{ label: t('create'), onPress: submitForm }}
    >
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        hint={t('form.nameHint')}
      />
      <CheckboxGroupField
        control={control}
        name="scopes"
        label={t('access')}
        options={API_KEY_SCOPES.map(value => ({
          value,
          label: formatScope(value),
          description: describeScope(value),
        }))}
      />
      {isUserRequired(form.watch('scopes')) && (
        <SelectField
          control={control}
          name="userId"
          label={t('actsAs')}
          placeholder={t('form.userPlaceholder')}
          hint={t('form.userHint')}
          icon="person-outline"
          options={people
            .filter(person => person.active)
            .map(({ id, name }) => ({
              value: id,
              label: name,
              leading: <Avatar name={name} />,
            }))}
        />
      )}
    </FormScreen>
  );
}
