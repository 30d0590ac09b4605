import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../device/DependenciesContext';
import type { TagError } from '../../../device/TagError';
import type { TagConnection } from '../../../device/TagIO';
import {
  verifyTag,
  writeTag,
  type TagSessionStage,
  type WriteTagResult,
} from '../../../device/tagOperations';
import type { CataloguePoint } from '../../../domain/cataloguePoint';
import { toPointReference } from '../../../domain/tagRecord';
import type { NfcAvailabilityState } from '../../../hooks/useNfcAvailability';
import { useTagSession } from '../../../hooks/useTagSession';
import { selectCatalogue } from '../../../redux/catalogue/selectors';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { selectIsOnline } from '../../../redux/sync/selectors';
import { useBindTagMutation } from '../../../services/api';
import { toApiError, type ApiError } from '../../../services/apiError';

/** The statuses that need a tag in the field. */
type SessionState =
  { status: 'writing' } | { status: 'verifying'; uid: string };

type TagWriterState =
  | SessionState
  | { status: 'sessionFailed'; error: TagError; retryState: SessionState }
  | { status: 'binding' }
  | { status: 'bindingFailed'; error: ApiError; uid: string }
  | { status: 'installed' };

export interface TagWriter {
  state: TagWriterState;
  /** The open session's stage or, after a failure, the stage at which it failed. */
  stage: TagSessionStage;
  availability: NfcAvailabilityState;
  isOnline: boolean;
  /** Repeats the step that failed. A failed binding is repeated without writing. */
  retry: () => void;
  restart: () => void;
  /** Allows overwriting the tag that was just refused for its content, and no other tag. */
  confirmOverwrite: () => void;
}

const INITIAL_STATE: SessionState = { status: 'writing' };

/** Writes a tag for `point`, verifies it, and only then binds it on the server. */
export function useTagWriter(point: CataloguePoint): TagWriter {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);
  const [bindTag] = useBindTagMutation();
  const [state, setState] = useState<TagWriterState>(INITIAL_STATE);
  const [lastStage, setLastStage] = useState<TagSessionStage>('waiting');
  const lastUid = useRef<string>(undefined);
  const overwritableUid = useRef<string>(undefined);
  const target = toPointReference(point);

  function writeConnectedTag(
    connection: TagConnection,
    onStage: (stage: TagSessionStage) => void,
  ): Promise<WriteTagResult> {
    const { energyPoints, testPoints } = selectCatalogue(store.getState());
    lastUid.current = connection.uid;
    return writeTag(connection, {
      target,
      knownPoints: [
        ...Object.values(energyPoints),
        ...Object.values(testPoints),
      ],
      overwritableUid: overwritableUid.current,
      onStage(stage) {
        // What an interrupted write leaves on this tag needs no confirmation.
        overwritableUid.current = connection.uid;
        setLastStage(stage);
        onStage(stage);
      },
    });
  }

  async function bindVerifiedTag(uid: string): Promise<void> {
    setState({ status: 'binding' });
    const { error } = await bindTag({
      id: point.id,
      tagInput: { tagUid: uid },
    });
    haptics.play(error ? 'error' : 'success');
    setState(
      error
        ? { status: 'bindingFailed', error: toApiError(error), uid }
        : { status: 'installed' },
    );
  }

  const session = useTagSession({
    isRequested:
      state.status === 'verifying' || (state.status === 'writing' && isOnline),
    promptMessage: t('nfc.sheet.writePrompt', { pointCode: point.code }),
    successMessage: t('nfc.sheet.writeSuccess'),
    handleTag: (connection, onStage) =>
      state.status === 'verifying'
        ? verifyTag(connection, target, state.uid)
        : writeConnectedTag(connection, onStage),
    onSuccess({ uid, isVerified }) {
      if (isVerified) {
        void bindVerifiedTag(uid);
      } else {
        haptics.play('warning');
        setLastStage('verifying');
        setState({ status: 'verifying', uid });
      }
    },
    onFailure(error) {
      if (error.code !== 'cancelled') {
        haptics.play('error');
      }
      const canVerifyAgain =
        state.status === 'verifying' && error.code !== 'read_back_mismatch';
      setState({
        status: 'sessionFailed',
        error,
        retryState: canVerifyAgain ? state : INITIAL_STATE,
      });
    },
  });

  function restart(): void {
    setLastStage('waiting');
    setState(INITIAL_STATE);
  }

  function retry(): void {
    if (state.status === 'bindingFailed') {
      void bindVerifiedTag(state.uid);
    } else if (
      state.status === 'sessionFailed' &&
      state.retryState.status === 'verifying'
    ) {
      setState(state.retryState);
    } else {
      restart();
    }
  }

  function confirmOverwrite(): void {
    overwritableUid.current = lastUid.current;
    restart();
  }

  return {
    state,
    stage: state.status === 'sessionFailed' ? lastStage : session.stage,
    availability: session.availability,
    isOnline,
    retry,
    restart,
    confirmOverwrite,
  };
}
