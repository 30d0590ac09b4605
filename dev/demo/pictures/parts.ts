import { escapeXml } from '../images';

/** Coordinates in this directory have their origin at the centre of a 640 × 360 scene. */
export const VIEW_BOX = '-320 -180 640 360';

export function drawRepeated(
  offsets: number[],
  drawPart: (offset: number) => string,
): string {
  return offsets.map(drawPart).join('');
}

function drawGradient(id: string, direction: string, stops: string[]): string {
  const elements = stops.map(
    (color, index) =>
      `<stop offset="${index / (stops.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" ${direction}>${elements.join('')}</linearGradient>`;
}

export function drawGradients(): string {
  const down = 'x2="0" y2="1"';
  const across = 'x2="1" y2="0"';
  const steel = ['#8B95A1', '#EEF1F4', '#C2C9D1', '#98A2AE', '#68727F'];
  const shade = [
    '#00000030',
    '#FFFFFF60',
    '#FFFFFF00',
    '#00000028',
    '#00000060',
  ];
  return `<defs>
    ${drawGradient('steelDown', down, steel)}
    ${drawGradient('steelAcross', across, steel)}
    ${drawGradient('shadeDown', down, shade)}
    ${drawGradient('shadeAcross', across, shade)}
    ${drawGradient('wall', down, ['#E4E2DC', '#C9C7C0'])}
    ${drawGradient('door', down, ['#E0E4E9', '#C6CCD4'])}
    ${drawGradient('brass', down, ['#A77E22', '#F6DE8D', '#D2A93F', '#8A6516'])}
    <pattern id="hazard" width="36" height="36" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <rect width="36" height="36" fill="#F2C230"/><rect width="18" height="36" fill="#22272E"/>
    </pattern>
  </defs>`;
}

export function drawBlockWall(): string {
  const courses = drawRepeated([0, 1, 2, 3, 4, 5], row =>
    drawRepeated([0, 1, 2, 3, 4, 5], column => {
      const x = column * 140 - 390 + (row % 2) * 70;
      return `<rect x="${x}" y="${row * 64 - 190}" width="140" height="64"/>`;
    }),
  );
  return `<rect x="-320" y="-180" width="640" height="360" fill="url(#wall)"/>
    <g fill="none" stroke="#B9B6AE" stroke-width="2" stroke-opacity="0.45">${courses}</g>`;
}

/** Draws `shape`, an SVG element without its closing bracket, as a lit cylinder. */
export function drawShaded(
  shape: string,
  color: string,
  gradient: 'shadeDown' | 'shadeAcross' = 'shadeDown',
): string {
  return `${shape} fill="${color}"/>${shape} fill="url(#${gradient})"/>`;
}

export function drawBolt(x: number, y: number, radius = 5): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#steelDown)" stroke="#4B5563" stroke-width="0.8"/>`;
}

/** An engraved plate centred on `x` and `y`. */
export function drawLabel(text: string, x: number, y: number): string {
  return `<g transform="translate(${x} ${y})">
    <rect x="-66" y="-18" width="136" height="42" rx="5" fill="#00000026"/>
    <rect x="-68" y="-21" width="136" height="42" rx="5" fill="#FFFFFF" stroke="#9AA3AE"/>
    ${drawRepeated([-60, 60], offset => drawBolt(offset, 0, 2.5))}
    <text y="9" font-size="25" font-weight="700" text-anchor="middle" fill="#111827">${escapeXml(text)}</text>
  </g>`;
}
