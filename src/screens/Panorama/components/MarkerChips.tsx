import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { IconCircle } from '../../../components/IconCircle';
import { PressableScale } from '../../../components/PressableScale';
import { StateMarker } from '../../../components/StateMarker';
import { Text } from '../../../components/Text';
import type { PageMarker } from '../../../domain/panoramaProtocol';
import { sizes, spacing } from '../../../theme/tokens';
import { useStyles } from '../styles';

interface MarkerChipsProps {
  markers: PageMarker[];
  onSelect: (marker: PageMarker) => void;
  onAdd?: () => void;
}

/** Lists every marker. Failures come first, because they may be outside the visible part of the image. */
export function MarkerChips({
  markers,
  onSelect,
  onAdd,
}: MarkerChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const sortedMarkers = [
    ...markers.filter(({ state }) => state === 'failed'),
    ...markers.filter(({ state }) => state !== 'failed'),
  ];

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: nativeEvent.layout.x - spacing.gutter,
      animated: false,
    });
  }

  return (
    <View style={styles.chipBar}>
      <ScrollView
        role="radiogroup"
        aria-label={t('panorama.hotspots.listLabel')}
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chipListContent}
      >
        {sortedMarkers.map(marker => (
          <PressableScale
            key={marker.pointId}
            role="radio"
            label={marker.accessibleName}
            aria-checked={marker.isSelected}
            onPress={() => onSelect(marker)}
            onLayout={marker.isSelected ? scrollToChip : undefined}
            style={[styles.chip, marker.isSelected && styles.selectedChip]}
          >
            <StateMarker
              state={marker.state}
              isLive={marker.isLive}
              size={28}
            />
            <Text
              variant="label"
              color={marker.isSelected ? 'primary' : 'text'}
            >
              {marker.code}
            </Text>
          </PressableScale>
        ))}
      </ScrollView>
      {onAdd && (
        <PressableScale
          label={t('panorama.hotspots.add')}
          onPress={onAdd}
          style={styles.addButton}
        >
          <IconCircle icon="add" size={sizes.touchTarget} />
        </PressableScale>
      )}
    </View>
  );
}
