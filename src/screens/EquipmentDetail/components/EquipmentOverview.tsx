import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { OmittedPointsNotice } from '../../../components/OmittedPointsNotice';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { usePermitListWatch } from '../../../hooks/useLiveWatch';
import { usePublishedTree } from '../../../hooks/usePublishedTree';
import { joinDetails } from '../../../i18n/format';
import { useAppSelector } from '../../../redux/hooks';
import { selectOpenPermitsForEquipment } from '../../../redux/permits/selectors';
import type { Equipment, Permit } from '../../../services/api';

export function EquipmentOverview({
  equipment,
}: {
  equipment: Equipment;
}): ReactElement {
  const { t } = useTranslation();
  const permits = useAppSelector(state =>
    selectOpenPermitsForEquipment(state, equipment.id),
  );
  const { steps } = usePublishedTree(equipment);
  usePermitListWatch();

  return (
    <>
      {equipment.archived && (
        <Notice
          tone="neutral"
          icon="archive"
          title={t('catalogue.archived')}
          message={t('catalogue.equipment.archivedMessage')}
        />
      )}
      {equipment.description ? (
        <Text color="textSecondary">{equipment.description}</Text>
      ) : null}
      <RowGroup>
        {permits.map(permit => (
          <OpenPermitRow key={permit.id} permit={permit} />
        ))}
        <TreeRow equipment={equipment} />
      </RowGroup>
      <OmittedPointsNotice
        equipmentId={equipment.id}
        steps={steps}
        stepSource="tree"
      />
    </>
  );
}

function OpenPermitRow({ permit }: { permit: Permit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failureTitle =
    permit.markerCounts.failed > 0
      ? t('catalogue.equipment.testFailed')
      : undefined;
  const alertTitle = permit.stopWorkReason
    ? t('catalogue.equipment.workStopped')
    : failureTitle;

  return (
    <ListRow
      title={
        alertTitle ?? t(`catalogue.equipment.permitStates.${permit.state}`)
      }
      subtitle={joinDetails(
        permit.number,
        t('catalogue.locksOn', { count: permit.lockCount }),
      )}
      leading={
        alertTitle ? (
          <IconCircle icon="warning" tone="danger" />
        ) : (
          <IconCircle
            icon={permit.lockCount > 0 ? 'lock-closed' : 'lock-open'}
            tone="warning"
          />
        )
      }
      onPress={() =>
        navigation.navigate('PermitDetail', { permitId: permit.id })
      }
    />
  );
}

function TreeRow({ equipment }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasPermission('manage_catalogue') && !equipment.archived;
  const { treeVersion, treeStepCount = 0, hasTreeDraft } = equipment;

  return (
    <ListRow
      title={t('catalogue.equipment.tree.title')}
      subtitle={
        treeVersion
          ? t('catalogue.equipment.tree.summary', {
              version: treeVersion,
              count: treeStepCount,
            })
          : t('catalogue.equipment.tree.unpublished')
      }
      leading={<IconCircle icon="git-network-outline" />}
      onPress={() =>
        navigation.navigate(canEdit && !treeVersion ? 'TreeEditor' : 'Tree', {
          equipmentId: equipment.id,
        })
      }
      trailing={
        treeVersion ? (
          <Badge
            tone="primary"
            label={t('catalogue.equipment.tree.published')}
          />
        ) : (
          <Badge
            label={t(
              hasTreeDraft
                ? 'catalogue.equipment.tree.draft'
                : 'catalogue.equipment.tree.none',
            )}
          />
        )
      }
    />
  );
}
