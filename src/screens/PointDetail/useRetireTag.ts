import { useTranslation } from 'react-i18next';

import type { CataloguePoint } from '../../domain/cataloguePoint';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { formatList } from '../../i18n/format';
import { useAppStore } from '../../redux/hooks';
import { selectOpenPermitsAtPoint } from '../../redux/permits/selectors';
import { useUnbindTagMutation } from '../../services/api';

interface TagRetirement {
  retireTag: (point: CataloguePoint) => Promise<void>;
  isRetiring: boolean;
}

export function useRetireTag(): TagRetirement {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const showOutcome = useOutcomeToast();
  const [unbindTag, { isLoading }] = useUnbindTagMutation();

  async function retireTag({
    id,
    code: pointCode,
  }: CataloguePoint): Promise<void> {
    const permitNumbers = selectOpenPermitsAtPoint(store.getState(), id).map(
      permit => permit.number,
    );
    const isConfirmed = await requestConfirmation({
      title: t('nfc.section.retireTitle', { pointCode }),
      message:
        permitNumbers.length === 0
          ? t('nfc.section.retireMessage', { pointCode })
          : t('nfc.section.retireInUseMessage', {
              pointCode,
              permitNumbers: formatList(permitNumbers),
            }),
      confirmLabel: t('nfc.section.retire'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { error } = await unbindTag({ id });
      showOutcome(error, t('nfc.section.retired'));
    }
  }

  return { retireTag, isRetiring: isLoading };
}
