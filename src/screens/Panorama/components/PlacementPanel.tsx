import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconCircle } from '../../../components/IconCircle';
import { Notice } from '../../../components/Notice';
import { AimSummary } from '../../../components/panorama/AimSummary';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import type { Direction } from '../../../domain/direction';
import { createHotspot } from '../../../domain/hotspot';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useToast } from '../../../hooks/useToast';
import { joinDetails } from '../../../i18n/format';
import { formatPointName } from '../../../i18n/formatPoint';
import {
  useClearPointHotspotMutation,
  useSetPointHotspotMutation,
  type EnergyPoint,
} from '../../../services/api';
import { getErrorMessage } from '../../../services/errorMessages';
import { sizes } from '../../../theme/tokens';
import { useStyles } from '../styles';
import { PanelText } from './PanelText';

interface PlacementPanelProps {
  panoramaId: string;
  point: EnergyPoint;
  /** The crosshair's direction; undefined until the page reports it. */
  direction?: Direction;
  onClose: () => void;
}

/** Saves the crosshair's direction as the hotspot of `point`, or removes that hotspot. */
export function PlacementPanel({
  panoramaId,
  point,
  direction,
  onClose,
}: PlacementPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const offlineReason = useOfflineReason();
  const [setPointHotspot, saveRequest] = useSetPointHotspotMutation();
  const [clearPointHotspot, removeRequest] = useClearPointHotspotMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { id, code } = point;
  const isPlaced = point.panoramaId === panoramaId;
  const isBusy = saveRequest.isLoading || removeRequest.isLoading;

  // Back cancels the placement, and keeps the view open.
  usePreventRemove(true, onClose);

  async function finishRequest(
    request: Promise<unknown>,
    successMessage: string,
  ): Promise<void> {
    setErrorMessage(undefined);
    try {
      await request;
      showToast({ message: successMessage });
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function saveHotspot(): Promise<void> {
    if (direction) {
      await finishRequest(
        setPointHotspot({
          id,
          hotspot: createHotspot(panoramaId, direction),
        }).unwrap(),
        t('panorama.hotspots.saved', { code }),
      );
    }
  }

  async function removeHotspot(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('panorama.hotspots.removeTitle', { code }),
      message: t('panorama.hotspots.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await finishRequest(
        clearPointHotspot({ id }).unwrap(),
        t('panorama.hotspots.removed', { code }),
      );
    }
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          <PanelText>
            <Text role="heading" variant="section">
              {joinDetails(
                t(
                  isPlaced
                    ? 'panorama.hotspots.move'
                    : 'panorama.hotspots.place',
                  { code },
                ),
                formatPointName(point),
              )}
            </Text>
            <AimSummary direction={direction} />
          </PanelText>
        </View>
        {isPlaced && !offlineReason && (
          <PressableScale
            label={t('panorama.hotspots.remove')}
            disabled={isBusy}
            onPress={removeHotspot}
          >
            <IconCircle
              icon="trash-outline"
              tone="danger"
              size={sizes.touchTarget}
            />
          </PressableScale>
        )}
      </View>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isDisabled={isBusy}
          onPress={onClose}
        />
        <Button
          label={t('panorama.hotspots.save')}
          isLoading={isBusy}
          isDisabled={!direction}
          disabledReason={offlineReason}
          onPress={saveHotspot}
        />
      </ButtonRow>
    </>
  );
}
