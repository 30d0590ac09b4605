import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { OptionSheet, type Option } from '../../../components/OptionSheet';
import { PointIcon } from '../../../components/PointIcon';
import { describePointStep } from '../../../components/tree/useStepItems';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import type { Outline } from '../../../domain/treeOutline';
import { listUnusedPoints } from '../../../domain/treePoints';
import {
  selectAllEquipment,
  selectCatalogue,
} from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { Equipment } from '../../../services/api';
import { useActivePoints } from '../hooks/useActivePoints';

interface AddStepsSheetProps {
  equipment: Equipment;
  outline: Outline;
  /** Receives the points in the order of their selection. */
  onAdd: (points: CataloguePoint[]) => void;
  onClose: () => void;
}

function useSiteEquipmentOptions(siteId: string): Option[] {
  const allEquipment = useAppSelector(selectAllEquipment);
  return useMemo(() => {
    const leading = <IconCircle icon="cube-outline" />;
    return allEquipment
      .filter(equipment => equipment.siteId === siteId && !equipment.archived)
      .map(({ id, code, name }) => ({
        value: id,
        label: code,
        description: name,
        leading,
      }));
  }, [allEquipment, siteId]);
}

/** Selects points that are not in the tree, from any equipment on the site. */
export function AddStepsSheet({
  equipment,
  outline,
  onAdd,
  onClose,
}: AddStepsSheetProps): ReactElement {
  const { t } = useTranslation();
  const catalogue = useAppSelector(selectCatalogue);
  const equipmentOptions = useSiteEquipmentOptions(equipment.siteId);
  const [sourceId, setSourceId] = useState(equipment.id);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const points = listUnusedPoints(outline, useActivePoints(sourceId));
  const { code } = catalogue.equipment[sourceId] ?? equipment;
  const selectedPoints = selectedIds.flatMap<CataloguePoint>(
    id => catalogue.energyPoints[id] ?? catalogue.testPoints[id] ?? [],
  );

  function togglePoint(pointId: string): void {
    setSelectedIds(ids =>
      ids.includes(pointId)
        ? ids.filter(id => id !== pointId)
        : [...ids, pointId],
    );
  }

  function selectSource(equipmentId: string): void {
    setSourceId(equipmentId);
    setIsChoosingSource(false);
  }

  // The keys give each sheet its own search text.
  if (isChoosingSource) {
    return (
      <OptionSheet
        key="equipment"
        isOpen
        title={t('tree.add.equipmentTitle')}
        options={equipmentOptions}
        selectedValues={[sourceId]}
        onSelect={selectSource}
        onClose={() => setIsChoosingSource(false)}
      />
    );
  }
  return (
    <OptionSheet
      key="points"
      isOpen
      title={t('tree.add.pointsTitle', { code })}
      options={points.map(point => {
        const { title, detail } = describePointStep(
          point.id,
          catalogue,
          sourceId,
        );
        return {
          value: point.id,
          label: title,
          description: detail,
          leading: <PointIcon point={point} />,
        };
      })}
      isMultiple
      selectedValues={selectedIds}
      emptyMessage={t('tree.add.noPoints', { code })}
      onSelect={togglePoint}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="text"
            label={t('tree.add.otherEquipment')}
            onPress={() => setIsChoosingSource(true)}
          />
          {selectedPoints.length > 0 ? (
            <Button
              label={t('tree.add.confirm', { count: selectedPoints.length })}
              onPress={() => onAdd(selectedPoints)}
            />
          ) : (
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onClose}
            />
          )}
        </>
      }
    />
  );
}
