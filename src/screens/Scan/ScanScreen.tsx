import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { ScanActions } from '../../components/nfc/ScanActions';
import { ScanStatus } from '../../components/nfc/ScanStatus';
import { PermitChooser } from '../../components/PermitChooser';
import { Screen } from '../../components/Screen';
import {
  findDestination,
  type PermitChoice,
  type ScanDestination,
} from '../../domain/resolveScan';
import type { ScannedTag } from '../../domain/tagRecord';
import { useScanFlow } from '../../hooks/useScanFlow';
import type { TabScreenProps } from '../../navigation/types';
import { createScanCache } from '../../redux/catalogue/createScanCache';
import { selectPoint } from '../../redux/catalogue/selectors';
import { useAppStore } from '../../redux/hooks';
import { CataloguePointPicker } from './components/CataloguePointPicker';

export function ScanScreen(): ReactElement {
  const navigation = useNavigation();
  const route = useRoute<TabScreenProps<'Scan'>['route']>();
  const { t } = useTranslation();
  const store = useAppStore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [choice, setChoice] = useState<PermitChoice & { tagUid?: string }>();
  const flow = useScanFlow({
    isEnabled: !isPickerOpen && !choice,
    onDestination: openScannedPoint,
  });

  const launchTag = route.params?.tag;
  const handleLaunchTag = useEffectEvent(flow.handleTag);
  useEffect(() => {
    if (launchTag) {
      handleLaunchTag(launchTag);
    }
  }, [launchTag]);

  function openAction(
    permitId: string,
    pointId: string,
    tagUid?: string,
  ): void {
    setChoice(undefined);
    navigation.navigate('PointAction', { permitId, pointId, tagUid });
  }

  function openDestination(
    destination: ScanDestination,
    tagUid?: string,
  ): void {
    switch (destination.outcome) {
      case 'open_action':
        return openAction(destination.permitId, destination.point.id, tagUid);
      case 'choose_permit':
        return setChoice({ ...destination, tagUid });
      case 'open_detail':
        return navigation.navigate('PointDetail', {
          pointId: destination.point.id,
        });
    }
  }

  function openScannedPoint(
    destination: ScanDestination,
    tag: ScannedTag,
  ): void {
    if (tag === launchTag) {
      // The launch tag can be minutes old, so it does not show that the user is at the point.
      openDestination({ outcome: 'open_detail', point: destination.point });
    } else {
      openDestination(destination, tag.uid);
    }
  }

  function selectPointManually(pointId: string): void {
    setIsPickerOpen(false);
    const state = store.getState();
    const point = selectPoint(state, pointId);
    if (point) {
      openDestination(findDestination(point, createScanCache(state)));
    }
  }

  return (
    <Screen
      header={<Header isLarge title={t('scan.title')} />}
      footer={
        <ScanActions
          flow={flow}
          onChooseManually={() => setIsPickerOpen(true)}
        />
      }
    >
      <ScanStatus flow={flow} />
      {isPickerOpen && (
        <CataloguePointPicker
          onSelect={selectPointManually}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {choice && (
        <PermitChooser
          pointCode={choice.point.code}
          permits={choice.permits}
          onSelect={permitId =>
            openAction(permitId, choice.point.id, choice.tagUid)
          }
          onClose={() => setChoice(undefined)}
        />
      )}
    </Screen>
  );
}
