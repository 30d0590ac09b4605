import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { signIn } from '../../../i18n/en/signIn';
import { useAppSelector } from '../../../redux/hooks';
import { selectSignOutCause } from '../../../redux/session/selectors';
import type { ApiError } from '../../../services/apiError';
import { getErrorMessage } from '../../../services/errorMessages';

type NoticeKey = keyof typeof signIn.notices;

// Any other error shows the server's reason; that of a throttled attempt gives the delay.
const noticeKeys: Partial<Record<ApiError['code'], NoticeKey>> = {
  bad_credentials: 'badCredentials',
  disabled: 'disabled',
  unreachable: 'unreachable',
  timeout: 'unreachable',
  unexpected_response: 'unreachable',
};

interface SignInNoticeProps {
  error?: ApiError;
}

/** Explains the failed attempt or, without one, why the last session ended. */
export function SignInNotice({
  error,
}: SignInNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const signOutCause = useAppSelector(selectSignOutCause);
  const noticeKey = error ? noticeKeys[error.code] : signOutCause;

  if (!noticeKey) {
    return error ? (
      <Notice tone="danger" message={getErrorMessage(error)} />
    ) : null;
  }
  return (
    <Notice
      tone={noticeKey === 'expired' ? 'warning' : 'danger'}
      title={t(`signIn.notices.${noticeKey}.title`)}
      message={t(`signIn.notices.${noticeKey}.message`)}
    />
  );
}
