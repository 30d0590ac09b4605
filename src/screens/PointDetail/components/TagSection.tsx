import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { formatDate } from '../../../i18n/format';
import { isPointArchived } from '../../../redux/catalogue/isPointArchived';
import {
  selectCatalogue,
  selectEnergyPoint,
  selectPoint,
} from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { useRetireTag } from '../useRetireTag';

/** A point's tag status and, with `manage_catalogue`, the actions on its tag. */
export function TagSection({
  pointId,
}: {
  pointId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const point = useAppSelector(state => selectPoint(state, pointId));
  const testedPoint = useAppSelector(state =>
    point && 'energyPointId' in point
      ? selectEnergyPoint(state, point.energyPointId)
      : undefined,
  );
  const isArchived = useAppSelector(
    state =>
      point !== undefined && isPointArchived(selectCatalogue(state), point),
  );
  const offlineReason = useOfflineReason();
  const canManageTag = useHasPermission('manage_catalogue');
  const { retireTag, isRetiring } = useRetireTag();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!point) {
    return null;
  }

  const hasTag = point.tagUid !== undefined;
  const openWriter = (): void =>
    navigation.navigate('TagWriter', { pointIds: [pointId] });

  const writeActions: MenuAction[] = [
    {
      label: t('nfc.section.replace'),
      icon: 'swap-horizontal',
      disabledReason: offlineReason,
      onPress: openWriter,
    },
    {
      label: t('nfc.section.protect'),
      icon: 'key-outline',
      onPress: () => navigation.navigate('TagProtection', { pointId }),
    },
  ];
  const retireAction: MenuAction = {
    label: t('nfc.section.retire'),
    icon: 'trash-outline',
    isDestructive: true,
    disabledReason: offlineReason,
    onPress: () => void retireTag(point),
  };

  return (
    <>
      <SectionHeader title={t('nfc.section.title')} />
      <RowGroup>
        {hasTag ? (
          <ListRow
            title={t('catalogue.tagInstalled')}
            subtitle={
              point.tagInstalledAt &&
              t('nfc.section.installedOn', {
                date: formatDate(point.tagInstalledAt),
              })
            }
            leading={<IconCircle icon="radio-outline" tone="primary" />}
          />
        ) : (
          <ListRow
            title={t(
              testedPoint?.tagUid ? 'catalogue.sharedTag' : 'catalogue.noTag',
            )}
            subtitle={
              testedPoint?.tagUid
                ? t('nfc.section.sharedTagHint', { code: testedPoint.code })
                : t('nfc.section.noTagHint')
            }
            leading={<IconCircle icon="radio-outline" tone="neutral" />}
          />
        )}
      </RowGroup>
      {canManageTag && hasTag && (
        <Button
          label={t('nfc.section.manage')}
          variant="secondary"
          isLoading={isRetiring}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {canManageTag && !hasTag && !isArchived && (
        <Button
          label={t('nfc.section.write')}
          icon="radio-outline"
          disabledReason={offlineReason}
          onPress={openWriter}
        />
      )}
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('nfc.section.menuTitle', { pointCode: point.code })}
        actions={isArchived ? [retireAction] : [...writeActions, retireAction]}
      />
    </>
  );
}
