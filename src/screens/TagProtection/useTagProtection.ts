import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../device/DependenciesContext';
import type { TagErrorCode } from '../../device/TagError';
import { protectTag, type TagSessionStage } from '../../device/tagOperations';
import type { CataloguePoint } from '../../domain/cataloguePoint';
import { toPointReference } from '../../domain/tagRecord';
import type { NfcAvailabilityState } from '../../hooks/useNfcAvailability';
import { useTagSession } from '../../hooks/useTagSession';

type ProtectionState =
  | { status: 'unconfirmed' | 'protecting' | 'protected' }
  | { status: 'failed'; errorCode: TagErrorCode };

export interface TagProtection {
  state: ProtectionState;
  stage: TagSessionStage;
  availability: NfcAvailabilityState;
  startProtection: () => void;
}

export function useTagProtection(
  point: CataloguePoint,
  tagUid: string,
): TagProtection {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const [state, setState] = useState<ProtectionState>({
    status: 'unconfirmed',
  });

  const { availability, stage } = useTagSession({
    isRequested: state.status === 'protecting',
    promptMessage: t('nfc.sheet.writePrompt', { pointCode: point.code }),
    successMessage: t('nfc.sheet.protectSuccess'),
    handleTag(connection, onStage) {
      onStage('writing');
      return protectTag(connection, toPointReference(point), tagUid);
    },
    onSuccess() {
      haptics.play('success');
      setState({ status: 'protected' });
    },
    onFailure({ code }) {
      if (code === 'cancelled') {
        setState({ status: 'unconfirmed' });
      } else {
        haptics.play('error');
        setState({ status: 'failed', errorCode: code });
      }
    },
  });

  return {
    state,
    stage,
    availability,
    startProtection: () => setState({ status: 'protecting' }),
  };
}
