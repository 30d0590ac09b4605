import { formatList } from '../../../i18n/format';
import { i18n } from '../../../i18n';
import { selectPerson } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';

/** "Ana Souza and Marcus Lee" */
export function useNameList(userIds: string[]): string {
  return useAppSelector(state =>
    formatList(
      userIds.map(
        userId =>
          selectPerson(state, userId)?.name ?? i18n.t('permits.unknownPerson'),
      ),
    ),
  );
}
