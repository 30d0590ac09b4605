import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { ResultPanel } from '../../../components/ResultPanel';
import { SheetFrame } from '../../../components/SheetFrame';
import { useAppSelector } from '../../../redux/hooks';
import { selectNextStep } from '../../../redux/permits/selectors';
import type { Tone } from '../../../theme/colors';
import { BackToPermitButton } from '../components/BackToPermitButton';
import { useSheetNavigation } from '../hooks/useSheetNavigation';
import { usePointAction } from '../PointActionContext';

interface ResultSheetProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  message?: string;
  children?: ReactNode;
}

/** Shows a recorded action and names the permit's next step. */
export function ResultSheet({
  children,
  ...result
}: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permit, isLive } = usePointAction();
  const { openStep } = useSheetNavigation();
  const nextStep = useAppSelector(state => selectNextStep(state, permit.id));
  const isPendingSync = Boolean(permit.pendingActionCount);

  return (
    <SheetFrame
      label={result.title}
      onClose={navigation.goBack}
      footer={
        <>
          {nextStep && (
            <Button
              label={t('pointAction.result.next', {
                step: t(`pointAction.steps.${nextStep.type}`, {
                  code: nextStep.point.code,
                }),
              })}
              onPress={() => openStep(nextStep)}
            />
          )}
          <BackToPermitButton />
        </>
      }
    >
      <ResultPanel {...result}>
        {children}
        {isPendingSync && (
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            title={t('common.pendingSync')}
            message={t('pointAction.result.queuedMessage')}
          />
        )}
        {permit.state === 'ready' && isLive && !isPendingSync && (
          <Notice
            tone="success"
            title={t('pointAction.result.readyTitle')}
            message={t('pointAction.result.readyMessage')}
          />
        )}
        {permit.state === 'closed' && !permit.isOpen && (
          <Notice
            tone="primary"
            title={t('pointAction.result.closedTitle', {
              permitNumber: permit.number,
            })}
            message={t('pointAction.result.closedMessage')}
          />
        )}
      </ResultPanel>
    </SheetFrame>
  );
}
