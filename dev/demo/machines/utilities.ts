import {
  ballValve,
  buildBreaker,
  buildCheck,
  buildPressureTest,
  buildTryStartCheck,
  buildValve,
  buildVoltageTest,
  type MachineDefinition,
} from './definition';

function buildFeedPump(number: number, name: string): MachineDefinition {
  return {
    code: `P-${number}`,
    name,
    description:
      'Multistage centrifugal pump, 75 kW. Feeds the steam main from tank TK-100.',
    shutdownInstructions:
      'Tell the control room, then stop the pump at the local panel.',
    restoreInstructions:
      'Refit the coupling guard and close the drains. Vent the casing before starting.',
    points: [
      buildBreaker({
        code: `Q-${number}`,
        name: 'Motor breaker',
        tests: [buildVoltageTest(`TP-${number}`)],
      }),
      buildValve({
        code: `V-${number}C`,
        name: 'Seal flush valve',
        energyType: 'thermal',
        energyMagnitude: '105 °C',
        ...ballValve,
        tests: [buildPressureTest(`PI-${number}C`)],
      }),
      buildValve({
        code: `V-${number}B`,
        name: 'Discharge valve',
        energyType: 'hydraulic',
        energyMagnitude: '42 bar',
        tests: [buildPressureTest(`PI-${number}B`)],
      }),
      buildValve({
        code: `V-${number}A`,
        name: 'Suction valve',
        energyType: 'hydraulic',
        energyMagnitude: '3 bar',
        tests: [buildPressureTest(`PI-${number}A`)],
      }),
    ],
  };
}

export const feedPump = buildFeedPump(101, 'Boiler feed pump');
export const standbyFeedPump = buildFeedPump(102, 'Standby feed pump');

// Energy sources and order follow the McKinley Center's published boiler lockout procedure.
export const boiler: MachineDefinition = {
  code: 'B-201',
  name: 'Heating boiler',
  description: 'Gas-fired hot water boiler for the offices and workshop.',
  shutdownInstructions:
    'Tell everyone affected, then stop the boiler at its control panel.',
  restoreInstructions:
    'Tell everyone affected. Clear the area and set the controls to neutral before unlocking.',
  points: [
    buildBreaker({
      code: 'Q-201',
      name: 'Boiler supply switch',
      energyMagnitude: '230 V',
      device: 'Knife switch',
      method: 'Pull the lever down to OFF and lock it.',
      tests: [buildTryStartCheck('TS-201')],
    }),
    buildValve({
      code: 'V-201',
      name: 'Gas supply valve',
      energyType: 'chemical',
      energyMagnitude: 'Natural gas',
      ...ballValve,
      tests: [
        {
          code: 'PI-201',
          method: 'Read the burner manifold gauge.',
          expectedValue: 0,
          unit: 'mbar',
          tolerance: 0.5,
          instrument: 'Manometer',
        },
        {
          code: 'TI-201',
          method: 'Read the shell thermometer.',
          instruction: 'Let the boiler cool first.',
          expectedValue: 25,
          unit: '°C',
          tolerance: 15,
          instrument: 'Dial thermometer',
        },
      ],
    }),
  ],
};

// Energy sources and order follow a published process pump procedure (SlideShare 50537924).
export const processPump: MachineDefinition = {
  code: 'P-140',
  name: 'Process pump',
  description: 'Circulates hot process water to the wash line.',
  shutdownInstructions: 'Turn the local switch off.',
  restoreInstructions: 'Close the drain. Open the inlet before the discharge.',
  points: [
    buildBreaker({
      code: 'Q-140',
      name: 'MCC breaker',
      tests: [buildTryStartCheck('TS-140')],
    }),
    buildValve({
      code: 'V-140B',
      name: 'Discharge valve',
      energyType: 'hydraulic',
      energyMagnitude: '6 bar',
      instruction: 'Close the discharge before the inlet.',
      tests: [
        buildCheck(
          'CK-140',
          'Try the handwheel. The chain must stop it from opening.',
        ),
      ],
    }),
    buildValve({
      code: 'V-140A',
      name: 'Inlet valve',
      energyType: 'thermal',
      energyMagnitude: '80 °C',
      tests: [buildCheck('DR-140', 'Open the casing drain. It must run dry.')],
    }),
  ],
};

export const compressor: MachineDefinition = {
  code: 'K-230',
  name: 'Air compressor',
  description: 'Screw compressor, 37 kW, with a 500 litre receiver.',
  shutdownInstructions: 'Unload the compressor and stop it at the panel.',
  restoreInstructions: 'Close the receiver drain and refit the side panels.',
  points: [
    buildBreaker({
      code: 'Q-230',
      name: 'Main isolator',
      tests: [buildVoltageTest('TP-230')],
    }),
    buildValve({
      code: 'V-230',
      name: 'Receiver outlet valve',
      energyType: 'pneumatic',
      energyMagnitude: '8 bar',
      ...ballValve,
      tests: [buildPressureTest('PI-230')],
    }),
  ],
};
