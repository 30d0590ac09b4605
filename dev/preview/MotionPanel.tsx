import type { ReactElement } from 'react';
import type { SimulatedMotionSensor } from '../standIns/SimulatedMotionSensor';

const sliders = [
  { label: 'Turn', angle: 'yaw', limit: 180 },
  { label: 'Tilt', angle: 'pitch', limit: 90 },
];

export function MotionPanel({
  motionSensor,
}: {
  motionSensor: SimulatedMotionSensor;
}): ReactElement {
  return (
    <section>
      <h2>Motion sensor</h2>
      <div className="button-grid">
        {sliders.map(({ label, angle, limit }) => (
          <label key={angle}>
            {label}
            <input
              type="range"
              min={-limit}
              max={limit}
              defaultValue={0}
              style={{ width: '100%' }}
              onChange={event =>
                motionSensor.setDirection({
                  [angle]: event.target.valueAsNumber,
                })
              }
            />
          </label>
        ))}
      </div>
    </section>
  );
}
