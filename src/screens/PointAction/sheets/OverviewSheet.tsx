import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { isPermitActive, isPermitAssignee } from '../../../domain/permitView';
import { hasAcceptedLock } from '../../../domain/pointTask';
import { useHasPermission } from '../../../hooks/useHasPermission';
import type { AppNavigation } from '../../../navigation/types';
import { useAppSelector } from '../../../redux/hooks';
import { selectUserId } from '../../../redux/session/selectors';
import { LockRow } from '../components/LockRow';
import { StepInstruction } from '../components/StepInstruction';
import { StepSheet } from '../components/StepSheet';
import { TestRow } from '../components/TestRow';
import { usePointAction } from '../PointActionContext';

/** Lists the point's locks and tests, with everything that the user may do to them. */
export function OverviewSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { permit, lockStep, testSteps, openTask } = usePointAction();
  const userId = useAppSelector(selectUserId);
  const isActive = isPermitActive(permit);
  const canLock =
    useHasPermission('lock') && isActive && !hasAcceptedLock(lockStep, userId);
  const canTest = useHasPermission('test') && isActive;
  const canRemove = useHasPermission('lock', 'manage_users');
  const canConfirm =
    useHasPermission('issue_permit') || isPermitAssignee(permit, userId);
  const locks = lockStep.locks ?? [];
  const unconfirmedStep = [lockStep, ...testSteps].find(
    step => !step.isConfirmed,
  );

  return (
    <StepSheet
      step={lockStep}
      footer={
        <>
          {canLock && (
            <Button
              icon="lock-closed"
              label={t('pointAction.overview.addLock')}
              onPress={() => openTask({ type: 'lock' })}
            />
          )}
          <Button
            variant="secondary"
            label={t('pointAction.overview.pointDetail')}
            onPress={() =>
              navigation.replace('PointDetail', { pointId: lockStep.pointId })
            }
          />
        </>
      }
    >
      <StepInstruction step={lockStep} />
      {isActive && unconfirmedStep && (
        <Notice
          tone="warning"
          icon="radio-outline"
          title={t('pointAction.overview.unconfirmedTitle')}
          message={t('pointAction.identification.notScannedMessage')}
          action={
            canConfirm
              ? {
                  label: t('pointAction.steps.confirm', {
                    code: unconfirmedStep.code,
                  }),
                  onPress: () =>
                    openTask({ type: 'confirm', step: unconfirmedStep }),
                }
              : undefined
          }
        />
      )}
      <SectionHeader title={t('pointAction.overview.locks')} />
      <RowGroup>
        {locks.length === 0 && (
          <ListRow
            title={t('pointAction.overview.noLocks')}
            leading={<IconCircle icon="lock-open" tone="neutral" />}
          />
        )}
        {locks.map(lock => (
          <LockRow
            key={lock.id}
            lock={lock}
            onRemove={
              canRemove || lock.ownerId === userId
                ? () => openTask({ type: 'remove', lock })
                : undefined
            }
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('pointAction.overview.tests')} />
      <RowGroup>
        {testSteps.map(step => (
          <TestRow
            key={step.id}
            step={step}
            onPress={
              canTest ? () => openTask({ type: 'test', step }) : undefined
            }
          />
        ))}
      </RowGroup>
    </StepSheet>
  );
}
