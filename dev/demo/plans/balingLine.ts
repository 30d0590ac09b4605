import {
  drawBox,
  drawBuilding,
  drawCircle,
  drawDashedLine,
  drawDoor,
  drawLabel,
  drawLine,
  drawMotor,
  drawPipe,
  repeatShape,
  type PlanDefinition,
} from './shapes';

function drawBale(y: number): string {
  return (
    drawBox(128, y, 44, 24, 3) +
    repeatShape(139, 11, 3, x => drawLine(`M${x} ${y}v24`))
  );
}

export const balingLine: PlanDefinition = {
  name: 'Baling line',
  svgText: drawBuilding([
    drawPipe('M180 216H222V70H270', 10),
    drawCircle(286, 70, 30),
    drawLine('M256 70h60M286 40v60M265 49l42 42M307 49l-42 42'),
    drawCircle(286, 70, 7),
    drawLabel(242, 38, 'F-350'),
    drawBox(318, 128, 23, 40),
    drawBox(124, 22, 52, 184),
    drawBox(130, 22, 40, 184),
    repeatShape(32, 10, 17, y => drawLine(`M130 ${y}h40`)),
    drawMotor(74, 150),
    drawLabel(96, 34, 'CV-220'),
    drawPipe('M13 70H124', 3),
    drawDashedLine('M124 192H92V372H124M176 192H208V372H176'),
    drawPipe('M190 280H250M190 290H250M13 346H110', 3),
    drawBox(106, 204, 88, 156, 7),
    drawBox(118, 214, 64, 46),
    drawLine('M118 214l64 46M182 214l-64 46'),
    drawBox(143, 260, 14, 52),
    drawBox(118, 312, 64, 10),
    drawLabel(150, 348, 'PR-310'),
    drawBox(244, 250, 92, 74, 7),
    drawMotor(272, 300),
    drawCircle(264, 300, 12),
    drawLabel(290, 242, 'POWER PACK', 8),
    drawBox(19, 226, 22, 48),
    repeatShape(368, 30, 2, drawBale),
    drawLabel(150, 438, 'BALES OUT', 8),
    drawDoor(206, 450, 36),
  ]),
  positions: {
    'Q-220': [62, 150],
    'V-220': [62, 70],
    'M-220': [150, 96],
    'Q-310': [310, 272],
    'Q-311': [48, 248],
    'M-310': [150, 282],
    'V-310': [226, 285],
    'V-311': [54, 346],
    'Q-350': [312, 148],
    'M-350': [286, 70],
  },
};
