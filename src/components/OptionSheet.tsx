import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { OptionList, type Option, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';

export type { Option };

interface LazyOptionSheetProps<
  Item,
  Value extends string,
> extends OptionListProps<Item, Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Defaults to a Cancel button. */
  footer?: ReactNode;
}

interface OptionSheetProps<Value extends string> extends Omit<
  LazyOptionSheetProps<Option<Value>, Value>,
  'items' | 'getOption'
> {
  options: readonly Option<Value>[];
}

/** For a list too long to build every option before the sheet opens. */
export function LazyOptionSheet<Item, Value extends string>({
  isOpen,
  onClose,
  title,
  footer,
  ...listProps
}: LazyOptionSheetProps<Item, Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      label={title}
      title={title}
      isScrollable={false}
      footer={
        footer ?? (
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        )
      }
    >
      <OptionList {...listProps} />
    </Sheet>
  );
}

function returnArgument<Argument>(argument: Argument): Argument {
  return argument;
}

export function OptionSheet<Value extends string>({
  options,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <LazyOptionSheet
      {...sheetProps}
      items={options}
      getOption={returnArgument}
    />
  );
}
