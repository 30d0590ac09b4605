import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type RefObject } from 'react';

import {
  numberSteps,
  type Outline,
  type OutlineStep,
} from '../../domain/treeOutline';
import { useSearchResults } from '../../hooks/useSearchResults';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { formatPointName, formatTestLimits } from '../../i18n/formatPoint';
import { selectCatalogue } from '../../redux/catalogue/selectors';
import type { CatalogueTables } from '../../redux/catalogue/slice';
import { useAppSelector } from '../../redux/hooks';

/** A step with its display text. */
export interface StepItem extends OutlineStep {
  number: string;
  title: string;
  detail?: string;
}

export interface StepItems {
  items: readonly StepItem[];
  /** The items that match `query`. */
  matches: readonly StepItem[];
  query: string;
  setQuery: (query: string) => void;
  /** For the list of `matches`, which scrolls to its top when `query` changes. */
  listRef: RefObject<FlashListRef<StepItem> | null>;
}

/** The detail names the point's equipment if that is not `equipmentId`. */
export function describePointStep(
  pointId: string,
  catalogue: CatalogueTables,
  equipmentId: string,
): Pick<StepItem, 'title' | 'detail'> {
  const testPoint = catalogue.testPoints[pointId];
  const energyPoint =
    catalogue.energyPoints[testPoint?.energyPointId ?? pointId];
  if (!energyPoint) {
    return { title: i18n.t('tree.unknownPoint') };
  }
  const otherEquipment =
    energyPoint.equipmentId === equipmentId
      ? undefined
      : catalogue.equipment[energyPoint.equipmentId];
  const details = testPoint
    ? [formatTestLimits(testPoint)]
    : [
        formatPointName(energyPoint),
        i18n.t(`common.energyTypes.${energyPoint.energyType}`),
      ];

  return {
    title: testPoint
      ? i18n.t('tree.stepTitles.test', { code: testPoint.code })
      : i18n.t('tree.stepTitles.lock', { code: energyPoint.code }),
    detail: joinDetails(
      ...details,
      otherEquipment &&
        i18n.t('tree.otherEquipment', { code: otherEquipment.code }),
    ),
  };
}

function getSearchFields(item: StepItem): (string | undefined)[] {
  return [item.title, item.detail, item.instruction];
}

export function useStepItems(outline: Outline, equipmentId: string): StepItems {
  const catalogue = useAppSelector(selectCatalogue);
  const listRef = useRef<FlashListRef<StepItem>>(null);
  const [query, setQuery] = useState('');
  const items = useMemo(
    () =>
      numberSteps(outline).map(step => ({
        ...step,
        ...describePointStep(step.pointId, catalogue, equipmentId),
      })),
    [outline, catalogue, equipmentId],
  );
  const matches = useSearchResults(items, getSearchFields, query);

  function changeQuery(text: string): void {
    listRef.current?.scrollToTop({ animated: false });
    setQuery(text);
  }

  return { items, matches, query, setQuery: changeQuery, listRef };
}
