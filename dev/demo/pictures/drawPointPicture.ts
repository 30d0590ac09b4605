import type { EnergyPointFields, EnergyType } from '../../../src/services/api';
import { drawGradients, VIEW_BOX } from './parts';
import { drawLockingPin, drawSafetyProp } from './restraints';
import { drawKnifeSwitch, drawRotaryIsolator } from './switches';
import { drawBallValve, drawGateValve } from './valves';

type DrawDevice = (code: string, energyType: EnergyType) => string;

const drawingsByDevice: Record<string, DrawDevice> = {
  'Ball valve': drawBallValve,
  'Gate valve': drawGateValve,
  'Knife switch': drawKnifeSwitch,
  'Locking pin': drawLockingPin,
  'Rotary isolator': drawRotaryIsolator,
  'Safety prop': drawSafetyProp,
};

/** Returns an SVG of the point's device and label, or undefined for a device with no drawing. */
export function drawPointPicture({
  code,
  device,
  energyType,
}: EnergyPointFields): string | undefined {
  const drawDevice = drawingsByDevice[device];
  return (
    drawDevice &&
    `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="450" viewBox="${VIEW_BOX}" font-family="Inter">
      ${drawGradients()}${drawDevice(code, energyType)}
    </svg>`
  );
}
