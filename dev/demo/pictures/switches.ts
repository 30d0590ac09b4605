import { drawBlockWall, drawBolt, drawLabel, drawRepeated } from './parts';

function drawVoltageSign(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})">
    <path d="M0-17 19 16H-19Z" fill="#F2C230" stroke="#22272E" stroke-width="3" stroke-linejoin="round"/>
    <path d="M2-7-5 5H0L-2 13 6 1H1Z" fill="#22272E"/>
  </g>`;
}

function drawIsolatorDoor(label: string, x: number, isOn: boolean): string {
  return `<g transform="translate(${x} 0)">
    <rect x="-101" y="-133" width="202" height="266" rx="6" fill="url(#door)" stroke="#7C8794" stroke-width="1.5"/>
    ${drawRepeated([-92, 62], y => `<rect x="-104" y="${y}" width="8" height="30" rx="3" fill="url(#steelAcross)"/>`)}
    ${drawLabel(label, 0, -88)}
    <rect x="-56" y="-46" width="120" height="120" rx="14" fill="#00000026"/>
    <rect x="-60" y="-52" width="120" height="120" rx="14" fill="#F2C230" stroke="#C79A12" stroke-width="1.5"/>
    <g font-size="11" font-weight="700" text-anchor="middle" fill="#22272E">
      <text y="-39">I</text><text x="-52" y="12">O</text>
    </g>
    <circle cx="2" cy="12" r="39" fill="#00000030"/>
    <circle cy="8" r="38" fill="#C9302A" stroke="#9B201B" stroke-width="2"/>
    <g transform="translate(0 8) rotate(${isOn ? 0 : -90})">
      <path d="M-12-30 0-44 12-30V32a12 12 0 0 1-24 0Z" fill="#8F1D18"/>
      <rect x="-2" y="-34" width="4" height="20" rx="2" fill="#FFFFFF"/>
      <circle cy="29" r="5" fill="#3D0C0A"/>
    </g>
    ${drawRepeated([-48, -22], offset => `<circle cx="${offset}" cy="97" r="8" fill="${isOn ? '#F8FAFC' : '#59626E'}" stroke="#39414C" stroke-width="3"/>`)}
    ${drawVoltageSign(42, 96)}
    ${drawBolt(84, 8, 7)}
  </g>`;
}

export function drawRotaryIsolator(code: string): string {
  const adjacentDoors = drawRepeated([-211, 0, 211], x =>
    drawRepeated(
      [-202, 142],
      y =>
        `<rect x="${x - 101}" y="${y}" width="202" height="60" rx="6" fill="#CFD5DC" stroke="#7C8794" stroke-width="1.5"/>`,
    ),
  );
  return `<rect x="-320" y="-180" width="640" height="360" fill="#9AA4B0"/>
    ${adjacentDoors}
    ${drawIsolatorDoor('LIGHTS', -211, true)}
    ${drawIsolatorDoor('HOIST', 211, true)}
    ${drawIsolatorDoor(code, 0, false)}`;
}

export function drawKnifeSwitch(code: string): string {
  return `${drawBlockWall()}
    ${drawRepeated([-52, 24], x => `<rect x="${x}" y="-180" width="26" height="360" fill="url(#steelAcross)"/>`)}
    <rect x="-94" y="-108" width="204" height="232" rx="10" fill="#00000030"/>
    <rect x="-102" y="-116" width="204" height="232" rx="10" fill="#6F7B89"/>
    <rect x="-92" y="-106" width="184" height="212" rx="6" fill="url(#door)"/>
    ${drawLabel(code, 0, -70)}
    <g transform="translate(-24 26) scale(2.2)">${drawVoltageSign(0, 0)}</g>
    <g font-size="17" font-weight="700" text-anchor="end" fill="#22272E">
      <text x="84" y="-16">ON</text><text x="84" y="84">OFF</text>
    </g>
    <rect x="102" y="-22" width="24" height="96" rx="6" fill="#39414C"/>
    <path d="M114 24 166 76" stroke="#59626E" stroke-width="13" stroke-linecap="round"/>
    <path d="M154 64 186 96" stroke="#C9302A" stroke-width="25" stroke-linecap="round"/>
    ${drawBolt(114, 24, 9)}`;
}
