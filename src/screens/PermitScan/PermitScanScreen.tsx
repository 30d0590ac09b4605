import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ScanActions } from '../../components/nfc/ScanActions';
import { ScanStatus } from '../../components/nfc/ScanStatus';
import { OptionSheet } from '../../components/OptionSheet';
import { ShowOnPlanButton } from '../../components/plan/ShowOnPlanButton';
import { PointIcon } from '../../components/PointIcon';
import { Screen } from '../../components/Screen';
import type { ScanDestination } from '../../domain/resolveScan';
import type { ScannedTag } from '../../domain/tagRecord';
import { usePermitWatch } from '../../hooks/useLiveWatch';
import { useScanFlow } from '../../hooks/useScanFlow';
import { useToast } from '../../hooks/useToast';
import type { AppScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import {
  selectPermit,
  selectPermitPoints,
} from '../../redux/permits/selectors';
import { ScanTarget } from './components/ScanTarget';
import { WrongPointAlert } from './components/WrongPointAlert';
import { formatStepTitle } from './formatStepTitle';

export function PermitScanScreen({
  navigation,
  route,
}: AppScreenProps<'PermitScan'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { permitId } = route.params;
  usePermitWatch(permitId);
  const permit = useAppSelector(state => selectPermit(state, permitId));
  const steps =
    useAppSelector(state => selectPermitPoints(state, permitId)) ?? [];
  const intendedStep = steps.find(
    step => step.pointId === route.params.pointId,
  );
  const isUntagged = intendedStep !== undefined && !intendedStep.isScanRequired;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const flow = useScanFlow({
    intent: route.params,
    isEnabled: !isPickerOpen && !isUntagged,
    onDestination: openScannedPoint,
  });

  function openAction(pointId: string, tagUid?: string): void {
    navigation.replace('PointAction', { permitId, pointId, tagUid });
  }

  function openScannedPoint({ point }: ScanDestination, tag: ScannedTag): void {
    if (intendedStep && intendedStep.pointId !== point.id) {
      showToast({
        tone: 'warning',
        message: t('scan.otherPoint', {
          scannedCode: point.code,
          intendedCode: intendedStep.code,
        }),
      });
    }
    openAction(point.id, tag.uid);
  }

  const header = (
    <Header
      title={t('scan.permitTitle')}
      onBack={navigation.goBack}
      actions={<ShowOnPlanButton {...route.params} />}
    />
  );
  const target = permit && <ScanTarget permit={permit} step={intendedStep} />;

  if (isUntagged) {
    const { code, pointId } = intendedStep;
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('scan.intendedPoint.continue', { code })}
            onPress={() => openAction(pointId)}
          />
        }
      >
        {target}
        <EmptyState
          icon="eye-outline"
          title={t('scan.intendedPoint.untagged', { code })}
          message={t('scan.intendedPoint.untaggedMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <ScanActions
          flow={flow}
          onChooseManually={() => setIsPickerOpen(true)}
        />
      }
    >
      {permit && flow.failure?.outcome === 'not_in_permit' ? (
        <WrongPointAlert point={flow.failure.point} permit={permit} />
      ) : (
        <>
          {!flow.failure && target}
          <ScanStatus flow={flow} />
        </>
      )}
      {isPickerOpen && (
        <OptionSheet
          isOpen
          title={t('scan.manual.title')}
          options={steps.map(step => ({
            value: step.pointId,
            label: formatStepTitle(step),
            description: t(`common.energyTypes.${step.energyType}`),
            leading: <PointIcon point={step} />,
          }))}
          emptyMessage={t('scan.manual.noPoints')}
          onSelect={openAction}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
