import 'pannellum/build/pannellum.css';
import 'pannellum/build/pannellum.js';
import './styles.css';

import { listenForCommands, sendEvent } from './bridge';
import { Crosshair } from './Crosshair';
import { MarkerLayer } from './MarkerLayer';
import { createViewer, lookAt } from './viewer';

function reportFailure(): void {
  sendEvent({ type: 'failed' });
}

function connectViewer(viewer: Pannellum.Viewer): void {
  const markerLayer = new MarkerLayer(viewer);
  const crosshair = new Crosshair(viewer);
  let isTouched = false;
  viewer.on('touchstart', () => {
    isTouched = true;
  });
  for (const eventName of ['touchend', 'touchcancel']) {
    window.addEventListener(eventName, () => {
      isTouched = false;
    });
  }
  viewer
    .getRenderer()
    .getCanvas()
    .addEventListener('webglcontextlost', reportFailure);

  listenForCommands(command => {
    switch (command.type) {
      case 'setMarkers':
        markerLayer.setMarkers(command.markers);
        break;
      case 'setAiming':
        crosshair.setActive(command.isAiming);
        break;
      case 'lookAt':
        lookAt(viewer, command.direction);
        break;
      case 'turn':
        // A drag takes precedence over the motion sensor.
        if (!isTouched) {
          viewer.lookAt(
            command.pitch,
            viewer.getYaw() + command.yawDelta,
            undefined,
            false,
          );
        }
        break;
    }
  });
  sendEvent({ type: 'imageShown' });
}

listenForCommands(command => {
  if (command.type === 'showImage') {
    createViewer(command.dataUrl, command.direction).then(
      connectViewer,
      reportFailure,
    );
  }
});
sendEvent({ type: 'ready' });
