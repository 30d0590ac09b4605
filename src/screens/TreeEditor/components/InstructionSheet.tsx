import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { longTextSchema } from '../../../domain/fieldSchemas';

const schema = z.object({ text: longTextSchema });

interface InstructionSheetProps {
  title: string;
  label: string;
  hint: string;
  initialText: string;
  onChange: (text: string) => void;
  onClose: () => void;
}

/** Edits one text. Dismissing the sheet applies the text; only Cancel discards it. */
export function InstructionSheet({
  title,
  label,
  hint,
  initialText,
  onChange,
  onClose,
}: InstructionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: initialText },
  });
  const applyText = handleSubmit(({ text }) => {
    if (text !== initialText) {
      onChange(text);
    }
    onClose();
  });

  return (
    <Sheet
      isOpen
      label={title}
      title={title}
      onClose={applyText}
      footer={
        <ButtonRow>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
          <Button label={t('common.done')} onPress={applyText} />
        </ButtonRow>
      }
    >
      <TextField
        multiline
        control={control}
        name="text"
        label={label}
        hint={hint}
      />
    </Sheet>
  );
}
