import {
  drawBox,
  drawBuilding,
  drawCircle,
  drawDoor,
  drawLabel,
  drawMotor,
  drawPipe,
  drawValve,
  drawWall,
  repeatShape,
  type PlanDefinition,
} from './shapes';

function drawPumpSet(y: number, code: string): string {
  return [
    drawPipe(`M30 ${y}H296`),
    drawBox(98, y - 24, 108, 48, 7),
    drawMotor(144, y),
    drawCircle(128, y, 17),
    drawCircle(128, y, 5),
    drawValve(56, y),
    drawValve(250, y),
    drawLabel(116, y + 37, code),
  ].join('');
}

export const pumpHouse: PlanDefinition = {
  name: 'Pump house',
  svgText: drawBuilding([
    drawWall('M10 120H240V10'),
    repeatShape(22, 34, 6, x => drawBox(x, 19, 34, 26)),
    drawLabel(50, 109, 'MCC ROOM'),
    drawDoor(148, 120, 30),
    drawPipe('M296 100V394H290M36 194H30V436'),
    drawCircle(296, 64, 42),
    drawCircle(296, 64, 37),
    drawLabel(296, 68, 'TK-100'),
    drawPumpSet(194, 'P-101'),
    drawPumpSet(298, 'P-102'),
    drawPumpSet(394, 'P-140'),
    drawDoor(186, 450, 26),
  ]),
  positions: {
    'Q-101': [42, 46],
    'Q-102': [122, 46],
    'Q-140': [204, 46],
    'V-101A': [250, 194],
    'V-101B': [56, 194],
    'V-101C': [166, 156],
    'V-102A': [250, 298],
    'V-102B': [56, 298],
    'V-102C': [166, 260],
    'V-140A': [250, 394],
    'V-140B': [56, 394],
  },
};
