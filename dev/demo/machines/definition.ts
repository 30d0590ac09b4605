import type {
  EnergyPointFields,
  TestPointFields,
} from '../../../src/services/api';

export interface TestDefinition extends TestPointFields {
  instruction?: string;
}

export interface PointDefinition extends EnergyPointFields {
  tests: TestDefinition[];
  instruction?: string;
  isUntagged?: boolean;
}

/** Equipment with its points, in the order of its LOTO tree. */
export interface MachineDefinition {
  code: string;
  name: string;
  description?: string;
  shutdownInstructions?: string;
  restoreInstructions?: string;
  points: PointDefinition[];
}

export function buildVoltageTest(code: string): TestDefinition {
  return {
    code,
    method:
      'Measure phase to phase and phase to earth on the load side. Enter the highest reading.',
    expectedValue: 0,
    unit: 'V',
    tolerance: 0.5,
    instrument: 'CAT III multimeter',
  };
}

export function buildPressureTest(
  code: string,
  unit: 'bar' | 'psi' = 'bar',
): TestDefinition {
  return {
    code,
    method: 'Open the bleed, wait until the flow stops, then read the gauge.',
    expectedValue: 0,
    unit,
    tolerance: unit === 'bar' ? 0.1 : 1,
    instrument: 'Pressure gauge',
  };
}

export function buildCheck(code: string, method: string): TestDefinition {
  return { code, method, kind: 'pass_fail' };
}

export function buildTryStartCheck(code: string): TestDefinition {
  return buildCheck(
    code,
    'Press Start. Nothing may run or light up. Set the controls back to off.',
  );
}

export function buildBreaker(
  fields: Pick<PointDefinition, 'code' | 'name' | 'tests'> &
    Partial<PointDefinition>,
): PointDefinition {
  return {
    energyType: 'electrical',
    energyMagnitude: '400 V',
    device: 'Rotary isolator',
    method: 'Turn the handle to OFF and fit a hasp.',
    normalState: 'On',
    isolatedState: 'Off',
    ...fields,
  };
}

export function buildValve(
  fields: Pick<PointDefinition, 'code' | 'name' | 'energyType' | 'tests'> &
    Partial<PointDefinition>,
): PointDefinition {
  return {
    device: 'Gate valve',
    method: 'Close, chain and lock.',
    normalState: 'Open',
    isolatedState: 'Closed',
    ...fields,
  };
}

export const ballValve = {
  device: 'Ball valve',
  method: 'Turn the lever across the pipe, fit the cover and lock it.',
};
