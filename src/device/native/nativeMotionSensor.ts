import {
  orientation,
  SensorTypes,
  setUpdateIntervalForType,
  type OrientationData,
} from 'react-native-sensors';

import type { Direction } from '../../domain/direction';
import type { MotionSensor } from '../MotionSensor';

const UPDATE_INTERVAL_MS = 16;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/**
 * A sample's Euler angles have opposite signs on iOS and Android, and are singular when the phone
 * is upright. Its quaternion means the same on both: the rotation from the phone's axes (z out of
 * the screen) to right-handed world axes with z up. This applies it to the phone's -z axis.
 */
function getCameraDirection({ qw, qx, qy, qz }: OrientationData): Direction {
  const x = -2 * (qx * qz + qw * qy);
  const y = -2 * (qy * qz - qw * qx);
  const z = 2 * (qx * qx + qy * qy) - 1;
  return {
    yaw: Math.atan2(x, y) * DEGREES_PER_RADIAN,
    pitch: Math.atan2(z, Math.hypot(x, y)) * DEGREES_PER_RADIAN,
  };
}

export const nativeMotionSensor: MotionSensor = {
  subscribe(listener) {
    let isStopped = false;
    setUpdateIntervalForType(SensorTypes.orientation, UPDATE_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next(sample) {
        // The library starts the sensor asynchronously, and never stops it if the subscription
        // ends before that. A sample proves that it has started.
        if (isStopped) {
          subscription.unsubscribe();
        } else {
          listener.onDirection(getCameraDirection(sample));
        }
      },
      error: () => listener.onUnavailable(),
    });
    return () => {
      isStopped = true;
    };
  },
};
