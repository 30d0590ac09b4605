import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { PointIcon } from '../../../components/PointIcon';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/format';
import {
  selectEnergyPoint,
  selectTestPoint,
} from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectNextStep } from '../../../redux/permits/selectors';
import type { Permit, PermitPoint } from '../../../services/api';
import { formatStepTitle } from '../formatStepTitle';

interface ScanTargetProps {
  permit: Permit;
  step?: PermitPoint;
}

/** Names the step whose tag is expected, or the permit if any of its tags is expected. */
export function ScanTarget({ permit, step }: ScanTargetProps): ReactElement {
  const { t } = useTranslation();
  const nextStep = useAppSelector(state => selectNextStep(state, permit.id));
  const sharedTagPoint = useAppSelector(state => {
    const testPoint = step?.isScanRequired
      ? selectTestPoint(state, step.pointId)
      : undefined;
    return testPoint && !testPoint.tagUid
      ? selectEnergyPoint(state, testPoint.energyPointId)
      : undefined;
  });

  return (
    <RowGroup>
      <ListRow
        title={step ? formatStepTitle(step) : permit.title}
        subtitle={joinDetails(permit.number, permit.equipmentCode)}
        leading={
          step ? (
            <PointIcon point={step} />
          ) : (
            <IconCircle icon="document-text-outline" />
          )
        }
      >
        {!step && nextStep && (
          <Text variant="label" color="primary">
            {t('pointAction.result.next', {
              step: t(`pointAction.steps.${nextStep.type}`, {
                code: nextStep.point.code,
              }),
            })}
          </Text>
        )}
        {sharedTagPoint && (
          <Text variant="label" color="primary">
            {t('scan.intendedPoint.sharedTag', { code: sharedTagPoint.code })}
          </Text>
        )}
      </ListRow>
    </RowGroup>
  );
}
