import {
  lockClosed,
  lockClosedOutline,
  lockOpen,
  lockOpenOutline,
  shieldCheckmark,
  shieldCheckmarkOutline,
  warning,
  warningOutline,
} from 'ionicons/icons';

import type { PageMarker } from '../../src/domain/panoramaProtocol';
import { getStaleColors, markerAppearances } from '../../src/theme/markers';
import { sendEvent } from './bridge';

const iconDataUrls = {
  'lock-open': { filled: lockOpen, outlined: lockOpenOutline },
  'lock-closed': { filled: lockClosed, outlined: lockClosedOutline },
  'shield-checkmark': {
    filled: shieldCheckmark,
    outlined: shieldCheckmarkOutline,
  },
  warning: { filled: warning, outlined: warningOutline },
};

function createIcon(dataUrl: string): Element {
  const markup = dataUrl.slice(dataUrl.indexOf('<svg'));
  return new DOMParser().parseFromString(markup, 'image/svg+xml')
    .documentElement;
}

/** `append` inserts a string as a text node, never as markup. */
function createSpan(
  className: string,
  ...children: (Element | string)[]
): HTMLElement {
  const span = document.createElement('span');
  span.className = className;
  span.append(...children);
  return span;
}

export function createMarkerButton(marker: PageMarker): HTMLElement {
  const { fill, glyph, icon } = markerAppearances[marker.state];
  const { filled, outlined } = iconDataUrls[icon];

  const button = document.createElement('button');
  button.classList.add('marker', marker.state);
  button.classList.toggle('stale', !marker.isLive);
  button.classList.toggle('selected', marker.isSelected);
  button.style.setProperty('--fill', fill);
  button.style.setProperty('--glyph', glyph);
  button.style.setProperty('--outline', getStaleColors(marker.state).outline);
  button.setAttribute('aria-label', marker.accessibleName);
  button.append(
    createSpan(
      'pin',
      createSpan('label', marker.code, createSpan('name', marker.name)),
      createSpan('disc', createIcon(marker.isLive ? filled : outlined)),
      createSpan('stem'),
    ),
  );
  button.addEventListener('click', () =>
    sendEvent({ type: 'markerPressed', pointId: marker.pointId }),
  );
  return button;
}
