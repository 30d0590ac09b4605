import type { EnergyType } from '../../../src/services/api';
import {
  drawBlockWall,
  drawBolt,
  drawLabel,
  drawRepeated,
  drawShaded,
} from './parts';

const DEFAULT_PIPE_COLOR = '#2E7D57';
const pipeColors: Partial<Record<EnergyType, string>> = {
  pneumatic: '#4F9BD1',
  thermal: '#AEB6BF',
  chemical: '#D9A62B',
};

function drawGauge(x: number): string {
  const ticks = drawRepeated(
    [-120, -80, -40, 0, 40, 80, 120],
    angle => `<path d="M0-27V-20" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(${x} -26)">
    <rect x="-6" y="30" width="12" height="46" fill="url(#steelAcross)"/>
    <rect x="-11" y="44" width="22" height="12" rx="2" fill="url(#brass)"/>
    <circle r="37" fill="url(#steelDown)" stroke="#59626E"/>
    <circle r="31" fill="#FFFFFF"/>
    <g stroke="#22272E" stroke-width="2">${ticks}</g>
    <path d="M5-3-20 12" stroke="#C9302A" stroke-width="3" stroke-linecap="round"/>
    <circle r="4" fill="#22272E"/>
  </g>`;
}

function drawPipework(energyType: EnergyType): string {
  return `${drawBlockWall()}
    <rect x="-320" y="84" width="640" height="30" fill="#0000001C"/>
    ${drawGauge(206)}
    ${drawShaded('<rect x="-320" y="38" width="640" height="56"', pipeColors[energyType] ?? DEFAULT_PIPE_COLOR)}
    ${drawRepeated([-284, 268], x => `<rect x="${x}" y="34" width="16" height="146" rx="3" fill="url(#steelAcross)"/>`)}
    <path d="M-232 59h50V50l26 16-26 16V73h-50Z" fill="#FFFFFFE0"/>`;
}

function drawHangingLabel(code: string): string {
  return `<path d="M-38 6Q-58-6-52-36" fill="none" stroke="#4B5563" stroke-width="3.5" stroke-dasharray="6 3"/>
    ${drawLabel(code, -110, -38)}`;
}

function drawFlange(x: number): string {
  return `${drawRepeated([20, 61, 102], y => `<rect x="${x - 24}" y="${y}" width="48" height="10" rx="2" fill="url(#steelDown)"/>`)}
    ${drawRepeated([-16, 1], offset => drawShaded(`<rect x="${x + offset}" y="14" width="15" height="104" rx="3"`, '#2B4F86'))}`;
}

export function drawGateValve(code: string, energyType: EnergyType): string {
  return `${drawPipework(energyType)}
    <rect x="-5" y="-118" width="10" height="110" fill="url(#steelAcross)"/>
    <path d="M-22-20V-54Q-22-74 0-74T22-54V-20" fill="none" stroke="#244373" stroke-width="10"/>
    ${drawShaded('<path d="M-36 44V0Q-36-30 0-30T36 0V44Z"', '#2F5A99', 'shadeAcross')}
    ${drawShaded('<path d="M-76 34H-50Q0 6 50 34H76V98H50Q0 130-50 98H-76Z"', '#2F5A99')}
    ${drawShaded('<rect x="-48" y="-2" width="96" height="16" rx="3"', '#2B4F86')}
    ${drawRepeated([-38, -13, 13, 38], x => drawBolt(x, 6, 4))}
    ${drawRepeated([-86, 86], drawFlange)}
    <text y="73" font-size="17" font-weight="700" text-anchor="middle" fill="#FFFFFF80">DN80</text>
    <g fill="none" stroke-linecap="round">
      <path d="M-66-90H66M-30-104 30-76M30-104-30-76" stroke="#9B201B" stroke-width="6"/>
      <ellipse cy="-88" rx="70" ry="17" stroke="#9B201B" stroke-width="11"/>
      <ellipse cy="-91" rx="70" ry="17" stroke="#D6382F" stroke-width="8"/>
    </g>
    <rect x="-10" y="-98" width="20" height="13" rx="3" fill="url(#brass)"/>
    ${drawHangingLabel(code)}`;
}

export function drawBallValve(code: string, energyType: EnergyType): string {
  const nuts = drawRepeated(
    [-88, 50],
    x => `<rect x="${x}" y="25" width="38" height="82" rx="5" fill="url(#brass)" stroke="#7A5912"/>
      <path d="M${x} 47h38M${x} 85h38" stroke="#7A5912"/>`,
  );
  return `${drawPipework(energyType)}
    <rect x="-9" y="-40" width="18" height="50" fill="url(#steelAcross)"/>
    ${drawShaded('<rect x="-21" y="-12" width="42" height="44" rx="4"', '#C99F36', 'shadeAcross')}
    <rect x="-58" y="16" width="116" height="100" rx="36" fill="url(#brass)" stroke="#7A5912"/>
    ${nuts}
    <text y="73" font-size="17" font-weight="700" text-anchor="middle" fill="#6B4D0E">PN40</text>
    <path d="M-24-22H22L52-86H90" fill="none" stroke="#7C8794" stroke-width="11" stroke-linejoin="round" stroke-linecap="round"/>
    ${drawShaded('<rect x="62" y="-98" width="124" height="24" rx="12"', '#D6382F')}
    <rect x="-14" y="-40" width="28" height="13" rx="3" fill="url(#steelAcross)" stroke="#59626E"/>
    ${drawHangingLabel(code)}`;
}
