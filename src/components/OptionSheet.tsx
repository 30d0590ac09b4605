import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Notice } from './Notice';
import { OptionList, type OptionListProps } from './OptionList';
import { OptionRow, type Option } from './OptionRow';
import { Sheet } from './Sheet';

export type { Option };

/** A shorter list has no search field, and its sheet is only as high as its rows. */
const MIN_SEARCHABLE_OPTION_COUNT = 7;

interface LazyOptionSheetProps<
  Item,
  Value extends string,
> extends OptionListProps<Item, Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Defaults to a Cancel button. */
  footer?: ReactNode;
  /** Displayed when there is nothing to choose from. */
  emptyMessage?: string;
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
  emptyMessage,
  items,
  getOption,
  ...selectionProps
}: LazyOptionSheetProps<Item, Value>): ReactElement {
  const { t } = useTranslation();
  const isSearchable = items.length >= MIN_SEARCHABLE_OPTION_COUNT;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      label={title}
      title={title}
      isScrollable={!isSearchable}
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
      {isSearchable ? (
        <OptionList items={items} getOption={getOption} {...selectionProps} />
      ) : (
        <View>
          {items.map(getOption).map(option => (
            <OptionRow key={option.value} option={option} {...selectionProps} />
          ))}
          {items.length === 0 && (
            <Notice
              tone="neutral"
              message={emptyMessage ?? t('components.noOptions')}
            />
          )}
        </View>
      )}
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
