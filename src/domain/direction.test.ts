import { roundDirection } from './direction';

it.each([
  [12.34, 12.3],
  [190, -170],
  [-190, 170],
  [-539.96, -180],
  [725, 5],
])('rounds yaw %d to %d', (yaw, expected) => {
  expect(roundDirection({ yaw, pitch: -4.26 })).toEqual({
    yaw: expected,
    pitch: -4.3,
  });
});
