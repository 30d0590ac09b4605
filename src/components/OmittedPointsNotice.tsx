import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOmittedPointCodes } from '../hooks/useOmittedPointCodes';
import { formatList } from '../i18n/format';
import { Notice } from './Notice';

interface OmittedPointsNoticeProps {
  equipmentId: string;
  steps: readonly { pointId: string }[];
  stepSource: 'tree' | 'permit';
}

export function OmittedPointsNotice({
  equipmentId,
  steps,
  stepSource,
}: OmittedPointsNoticeProps): ReactElement | null {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'permits.omittedPoints',
  });
  const codes = useOmittedPointCodes(equipmentId, steps);
  const count = codes.length;

  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="flash"
      title={t('title', { count })}
      message={t(stepSource, { count, codes: formatList(codes) })}
    />
  );
}
