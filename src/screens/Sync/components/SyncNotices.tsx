import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { UnsentFailureNotices } from '../../../components/UnsentFailureNotices';
import { useAppSelector } from '../../../redux/hooks';
import { selectSyncError } from '../../../redux/sync/selectors';
import { isConnectionError } from '../../../services/apiError';
import { getErrorMessage } from '../../../services/errorMessages';
import { styles } from '../styles';

/** A connection error gets no notice, because the banner reports it. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const error = useAppSelector(selectSyncError);
  return (
    <View style={styles.notices}>
      <UnsentFailureNotices />
      {error && !isConnectionError(error) && (
        <Notice
          tone="warning"
          title={t('sync.failedTitle')}
          message={getErrorMessage(error)}
        />
      )}
    </View>
  );
}
