import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultPanel } from '../../../components/ResultPanel';
import { SheetFrame } from '../../../components/SheetFrame';
import { Text } from '../../../components/Text';
import type { PermitStep } from '../../../domain/permitSteps';
import { capitalizeText } from '../../../i18n/format';
import { BackToPermitButton } from '../components/BackToPermitButton';
import { EligibilityChecklist } from '../components/EligibilityChecklist';
import type { Refusal } from '../hooks/useLocalRefusal';

const qualificationsByCode: Partial<
  Record<Refusal['code'], 'training' | 'health'>
> = {
  training_missing: 'training',
  training_expired: 'training',
  health_certificate_missing: 'health',
  health_certificate_expired: 'health',
  health_certificate_unfit: 'health',
};

interface RefusalSheetProps {
  step: PermitStep;
  refusal: Refusal;
  /** Replaces "You can't ...". */
  title?: string;
  /** Replaces the statement that nothing was recorded. */
  consequence?: string;
  /** Buttons above "Back to permit". */
  actions?: ReactNode;
  children?: ReactNode;
}

export function RefusalSheet({
  step: { type, point },
  refusal,
  title,
  consequence,
  actions,
  children,
}: RefusalSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heading =
    title ?? t(`pointAction.refusal.titles.${type}`, { code: point.code });
  const qualification = qualificationsByCode[refusal.code];
  const advice = qualification
    ? t(`pointAction.refusal.advice.${qualification}`)
    : refusal.advice;

  return (
    <SheetFrame
      label={heading}
      onClose={navigation.goBack}
      footer={
        <>
          {actions}
          <BackToPermitButton />
        </>
      }
    >
      <ResultPanel
        icon="hand-left"
        tone="danger"
        title={heading}
        subtitle={capitalizeText(refusal.reason)}
      >
        {qualification && <EligibilityChecklist type={point.kind} />}
        {children}
        <Text variant="detail" color="textSecondary" isCentered>
          {[
            consequence ?? t(`pointAction.refusal.consequences.${type}`),
            advice,
          ]
            .join(' ')
            .trim()}
        </Text>
      </ResultPanel>
    </SheetFrame>
  );
}
