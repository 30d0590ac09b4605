import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxIcon } from './CheckboxIcon';
import type { Choice } from './choices';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';

export interface Option<Value extends string = string> extends Choice<Value> {
  description?: string;
  leading?: ReactNode;
}

export interface SelectionProps<Value extends string> {
  selectedValues?: readonly Value[];
  /** Draws a checkbox on every row. */
  isMultiple?: boolean;
  /** The sheet stays open until its owner closes it, which allows multiple selection. */
  onSelect: (value: Value) => void;
}

interface OptionRowProps<Value extends string> extends SelectionProps<Value> {
  option: Option<Value>;
}

export function OptionRow<Value extends string>({
  option: { value, label, description, leading },
  selectedValues = [],
  isMultiple = false,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const isSelected = selectedValues.includes(value);
  const accessibleName = [
    label,
    description,
    isSelected && t('components.selected'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <PressableScale label={accessibleName} onPress={() => onSelect(value)}>
      <ListRow
        title={label}
        subtitle={description}
        leading={leading}
        trailing={
          isMultiple ? (
            <CheckboxIcon isChecked={isSelected} />
          ) : (
            isSelected && (
              <Icon name="checkmark-circle" size={28} color="primary" />
            )
          )
        }
      />
    </PressableScale>
  );
}
