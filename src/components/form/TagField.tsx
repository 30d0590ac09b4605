import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useOfflineReason';
import { Button } from '../Button';
import { Field } from './Field';

interface TagFieldProps {
  hasTag: boolean;
  isDisabled: boolean;
  /** Saves the point and opens the tag writer. */
  onPress: () => Promise<void>;
}

export function TagField({
  hasTag,
  ...buttonProps
}: TagFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('nfc.section.title')} hint={t('catalogueForms.tagHint')}>
      <Button
        {...buttonProps}
        variant="secondary"
        icon="radio-outline"
        label={t(hasTag ? 'nfc.section.replace' : 'nfc.section.write')}
        disabledReason={useOfflineReason()}
      />
    </Field>
  );
}
