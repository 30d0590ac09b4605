import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import {
  ChecklistRow,
  type ChecklistStatus,
} from '../../../components/ChecklistRow';
import type { TagWriter } from '../hooks/useTagWriter';
import { getWriterBlocker } from '../writerStatus';

const STEPS = ['inspect', 'write', 'verify', 'bind'] as const;
const STEPS_BY_STAGE = {
  waiting: 'inspect',
  writing: 'write',
  verifying: 'verify',
} as const;

interface Progress {
  step: (typeof STEPS)[number];
  status: ChecklistStatus;
}

function getProgress({ state, stage }: TagWriter): Progress {
  switch (state.status) {
    case 'writing':
      return { step: STEPS_BY_STAGE[stage], status: 'active' };
    case 'verifying':
      return { step: 'verify', status: 'active' };
    case 'sessionFailed':
      return { step: STEPS_BY_STAGE[stage], status: 'failed' };
    case 'binding':
      return { step: 'bind', status: 'active' };
    case 'bindingFailed':
      return { step: 'bind', status: 'failed' };
    case 'installed':
      return { step: 'bind', status: 'done' };
  }
}

/** Renders nothing if the writer stopped before it changed a tag. */
export function WriteChecklist({
  writer,
}: {
  writer: TagWriter;
}): ReactElement | null {
  const { t } = useTranslation();
  const progress = getProgress(writer);
  const currentIndex = STEPS.indexOf(progress.step);

  if (
    getWriterBlocker(writer) ||
    (progress.step === 'inspect' && progress.status === 'failed')
  ) {
    return null;
  }

  return (
    <Card>
      {STEPS.map((step, index) => {
        const otherStatus = index < currentIndex ? 'done' : 'pending';
        const status = index === currentIndex ? progress.status : otherStatus;
        const labelKey =
          status === 'done' || status === 'active' ? status : 'pending';
        return (
          <ChecklistRow
            key={step}
            status={status}
            label={t(`nfc.writer.steps.${step}.${labelKey}`)}
          />
        );
      })}
    </Card>
  );
}
