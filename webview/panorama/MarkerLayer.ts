import type { PageMarker } from '../../src/domain/panoramaProtocol';
import { createMarkerButton } from './markerButton';

/** Keeps the viewer's hotspots equal to a list of markers, replacing only those that differ. */
export class MarkerLayer {
  private readonly viewer: Pannellum.Viewer;
  /** A hotspot's id is the JSON text of its marker. */
  private markersById = new Map<string, PageMarker>();

  constructor(viewer: Pannellum.Viewer) {
    this.viewer = viewer;
  }

  setMarkers(markers: PageMarker[]): void {
    const previous = this.markersById;
    this.markersById = new Map(
      markers.map(marker => [JSON.stringify(marker), marker]),
    );

    for (const id of previous.keys()) {
      if (!this.markersById.has(id)) {
        this.viewer.removeHotSpot(id);
      }
    }
    for (const [id, marker] of this.markersById) {
      if (!previous.has(id)) {
        this.viewer.addHotSpot({
          id,
          ...marker.direction,
          cssClass: `layer-${marker.isSelected ? 'selected' : marker.state}`,
          createTooltipFunc: element =>
            element.append(createMarkerButton(marker)),
        });
      }
    }
  }
}
