// SVG fragments for floor plans, in a space of PLAN_WIDTH × PLAN_HEIGHT units.

export const PLAN_WIDTH = 360;
export const PLAN_HEIGHT = 460;
const PIXELS_PER_UNIT = 4;

const PAPER = '#FBFCFD';
const WALL = '#566173';
const OUTLINE = '#A3ADBD';
const EQUIPMENT = '#ECEFF3';
const PIPE = '#C9D0DB';

export interface PlanDefinition {
  name: string;
  svgText: string;
  /** By the code of the energy point. */
  positions: Record<string, [x: number, y: number]>;
}

/** Wraps `shapes` in a document with a floor grid and outer walls. */
export function drawBuilding(shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PLAN_WIDTH} ${PLAN_HEIGHT}"
    width="${PLAN_WIDTH * PIXELS_PER_UNIT}" height="${PLAN_HEIGHT * PIXELS_PER_UNIT}">
    <pattern id="grid" x="10" y="10" width="20" height="20" patternUnits="userSpaceOnUse">
      <path d="M0 20V0H20" fill="none" stroke="${EQUIPMENT}" stroke-width="0.6"/>
    </pattern>
    <rect width="100%" height="100%" fill="${PAPER}"/>
    <rect x="10" y="10" width="340" height="440" fill="url(#grid)"/>
    <g fill="${EQUIPMENT}" stroke="${OUTLINE}" stroke-width="1.1">
      ${drawWall('M10 10H350V450H10Z')}${shapes.join('')}
    </g>
  </svg>`;
}

export function drawWall(path: string): string {
  return `<path d="${path}" fill="none" stroke="${WALL}" stroke-width="5"/>`;
}

export function drawPipe(path: string, width = 4.5): string {
  return `<path d="${path}" fill="none" stroke="${PIPE}" stroke-width="${width}" stroke-linejoin="round"/>`;
}

export function drawLine(path: string): string {
  return `<path d="${path}" fill="none" stroke-width="0.6"/>`;
}

export function drawDashedLine(path: string): string {
  return `<path d="${path}" fill="none" stroke-dasharray="3 3"/>`;
}

export function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius = 1,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}"/>`;
}

export function drawCircle(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}"/>`;
}

export function drawLabel(
  x: number,
  y: number,
  text: string,
  fontSize = 9.5,
): string {
  return `<text x="${x}" y="${y}" font-size="${fontSize}" font-weight="700" text-anchor="middle"
    fill="#667085" stroke="none">${text}</text>`;
}

/** A door in a horizontal wall, hinged at (x, y), that opens upwards. */
export function drawDoor(x: number, y: number, width = 34): string {
  return (
    `<path d="M${x} ${y}h${width}" stroke="${PAPER}" stroke-width="6"/>` +
    drawDashedLine(
      `M${x} ${y}v${-width}a${width} ${width} 0 0 1 ${width} ${width}`,
    )
  );
}

export function drawValve(x: number, y: number): string {
  return `<path d="M${x - 7} ${y - 5}v10l14 -10v10z" fill="${PAPER}" stroke="${WALL}"/>`;
}

/** Draws `count` shapes from `start`, `step` apart. */
export function repeatShape(
  start: number,
  step: number,
  count: number,
  drawShape: (coordinate: number) => string,
): string {
  return Array.from({ length: count }, (_, index) =>
    drawShape(start + index * step),
  ).join('');
}

/** A finned motor whose shaft ends at (x, y). */
export function drawMotor(x: number, y: number): string {
  return (
    drawBox(x, y - 3, 10, 6) +
    drawBox(x + 10, y - 12, 40, 24, 4) +
    repeatShape(y - 6, 4, 4, finY => drawLine(`M${x + 16} ${finY}h28`))
  );
}
