import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { StateMarker } from '../../../components/StateMarker';
import type { PageMarker } from '../../../domain/panoramaProtocol';
import { joinDetails } from '../../../i18n/format';
import { sizes } from '../../../theme/tokens';
import { useStyles } from '../styles';

interface SelectedMarkerRowProps {
  marker: PageMarker;
  onOpen: () => void;
  onEdit?: () => void;
}

export function SelectedMarkerRow({
  marker,
  onOpen,
  onEdit,
}: SelectedMarkerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ListRow
          title={marker.code}
          subtitle={joinDetails(marker.name, marker.statusText)}
          label={marker.accessibleName}
          leading={
            <StateMarker
              state={marker.state}
              isLive={marker.isLive}
              size={44}
            />
          }
          onPress={onOpen}
        />
      </View>
      {onEdit && (
        <PressableScale
          label={t('panorama.hotspots.edit', { code: marker.code })}
          onPress={onEdit}
        >
          <IconCircle icon="pencil" size={sizes.touchTarget} />
        </PressableScale>
      )}
    </View>
  );
}
