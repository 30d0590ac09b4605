import {
  ballValve,
  buildBreaker,
  buildCheck,
  buildPressureTest,
  buildTryStartCheck,
  buildValve,
  buildVoltageTest,
  type MachineDefinition,
  type PointDefinition,
} from './definition';

function buildHeaterSupply(letter: string, name: string): PointDefinition {
  return buildBreaker({
    code: `Q-410${letter}`,
    name,
    energyMagnitude: '240 V',
    isUntagged: true,
    tests: [buildVoltageTest(`TP-410${letter}`)],
  });
}

function buildWaterValve(letter: string, name: string): PointDefinition {
  return buildValve({
    code: `V-410${letter}`,
    name,
    energyType: 'hydraulic',
    energyMagnitude: '65 psi',
    ...ballValve,
    isUntagged: true,
    tests: [buildPressureTest(`PI-410${letter}`, 'psi')],
  });
}

// Energy sources follow a published wax injection machine procedure (DocsLib 9456207).
export const waxInjector: MachineDefinition = {
  code: 'WX-410',
  name: 'Wax injection machine',
  description: 'Injects wax patterns for investment casting.',
  shutdownInstructions:
    'Tell everyone affected, then follow the maker’s shutdown sequence.',
  points: [
    buildBreaker({
      code: 'Q-410',
      name: 'Main disconnect',
      energyMagnitude: '480 V',
      tests: [buildVoltageTest('TP-410')],
    }),
    buildHeaterSupply('A', 'Tank heater supply'),
    buildHeaterSupply('B', 'Nozzle heater supply'),
    buildHeaterSupply('C', 'Upper platen supply'),
    buildHeaterSupply('D', 'Lower platen supply'),
    buildValve({
      code: 'V-410A',
      name: 'Air supply valve',
      energyType: 'pneumatic',
      energyMagnitude: '110 psi',
      ...ballValve,
      tests: [buildPressureTest('PI-410A', 'psi')],
    }),
    buildWaterValve('B', 'Cooling water inlet'),
    buildWaterValve('C', 'Cooling water return'),
    buildValve({
      code: 'V-410D',
      name: 'Hydraulic supply valve',
      energyType: 'hydraulic',
      energyMagnitude: '2,000 psi',
      tests: [buildPressureTest('PI-410D', 'psi')],
    }),
    buildValve({
      code: 'V-410E',
      name: 'Hot wax feed valve',
      energyType: 'thermal',
      energyMagnitude: '155 °F',
      tests: [
        {
          code: 'TI-410',
          method: 'Measure at the nozzle.',
          instruction: 'Let the nozzle cool first.',
          expectedValue: 75,
          unit: '°F',
          tolerance: 25,
          instrument: 'Infrared thermometer',
        },
      ],
    }),
  ],
};

export const conveyor: MachineDefinition = {
  code: 'CV-220',
  name: 'Infeed conveyor',
  description: 'Belt conveyor, 24 m, that feeds the baling press.',
  shutdownInstructions: 'Run the belt empty, then stop it at the line panel.',
  restoreInstructions:
    'Refit the nip guards. Sound the start-up horn before running.',
  points: [
    buildBreaker({
      code: 'Q-220',
      name: 'Drive isolator',
      tests: [buildVoltageTest('TP-220')],
    }),
    buildValve({
      code: 'V-220',
      name: 'Diverter air valve',
      energyType: 'pneumatic',
      energyMagnitude: '6 bar',
      ...ballValve,
      tests: [buildPressureTest('PI-220')],
    }),
    {
      code: 'M-220',
      name: 'Belt tensioner',
      energyType: 'mechanical',
      device: 'Locking pin',
      method: 'Slacken the tensioner, insert the pin and lock it.',
      normalState: 'Pin out',
      isolatedState: 'Pinned',
      tests: [
        buildCheck('CK-220', 'Lift the belt by hand. It must hang slack.'),
      ],
    },
  ],
};

export const balingPress: MachineDefinition = {
  code: 'PR-310',
  name: 'Baling press',
  description: 'Vertical hydraulic press, 60 t.',
  shutdownInstructions:
    'Eject the bale, raise the ram and stop the power pack.',
  restoreInstructions: 'Check the hose couplings and close the chamber door.',
  points: [
    buildBreaker({
      code: 'Q-310',
      name: 'Power pack isolator',
      tests: [buildVoltageTest('TP-310')],
    }),
    buildBreaker({
      code: 'Q-311',
      name: 'Control supply',
      energyMagnitude: '230 V',
      tests: [buildTryStartCheck('TS-311')],
    }),
    {
      code: 'M-310',
      name: 'Ram prop',
      energyType: 'gravitational',
      energyMagnitude: '1.2 t',
      device: 'Safety prop',
      method: 'Swing the prop under the ram and lock its pin.',
      normalState: 'Stowed',
      isolatedState: 'Under the ram',
      tests: [
        buildCheck('CK-310', 'The ram must rest on the prop, with no gap.'),
      ],
    },
    buildValve({
      code: 'V-310',
      name: 'Accumulator valve',
      energyType: 'hydraulic',
      energyMagnitude: '210 bar',
      tests: [buildPressureTest('PI-310')],
    }),
    buildValve({
      code: 'V-311',
      name: 'Door air valve',
      energyType: 'pneumatic',
      energyMagnitude: '6 bar',
      ...ballValve,
      tests: [buildPressureTest('PI-311')],
    }),
  ],
};

function buildFan(number: number, name: string): MachineDefinition {
  return {
    code: `F-${number}`,
    name,
    shutdownInstructions: 'Stop the fan and wait until the impeller is still.',
    restoreInstructions: 'Close the inspection hatch.',
    points: [
      buildBreaker({
        code: `Q-${number}`,
        name: 'Fan isolator',
        tests: [buildVoltageTest(`TP-${number}`)],
      }),
      {
        code: `M-${number}`,
        name: 'Impeller brake',
        energyType: 'mechanical',
        device: 'Locking pin',
        method: 'Insert the pin through the hub and lock it.',
        normalState: 'Pin out',
        isolatedState: 'Pinned',
        tests: [
          buildCheck(`CK-${number}`, 'Push the impeller. It must not turn.'),
        ],
      },
    ],
  };
}

export const dustFan = buildFan(350, 'Dust extraction fan');
export const fumeFan = buildFan(420, 'Fume extraction fan');
