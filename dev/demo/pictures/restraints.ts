import {
  drawBlockWall,
  drawBolt,
  drawLabel,
  drawRepeated,
  drawShaded,
} from './parts';

export function drawLockingPin(code: string): string {
  const holes = drawRepeated(
    [0, 45, 90, 135, 180, 225, 270, 315],
    angle =>
      `<circle cx="60" r="10" fill="#22303F" transform="rotate(${angle})"/>`,
  );
  return `<rect x="-320" y="-180" width="640" height="360" fill="#2F5F73"/>
    <rect x="-250" y="-150" width="500" height="300" rx="14" fill="#3C7489" stroke="#244A5A" stroke-width="3"/>
    ${drawRepeated([-320, 280], x => `<rect x="${x}" y="-180" width="40" height="360" fill="url(#hazard)"/>`)}
    ${drawRepeated([-224, 224], x => drawRepeated([-100, 0, 100], y => drawBolt(x, y, 8)))}
    <g transform="translate(-24 30)">
      <circle cx="5" cy="6" r="85" fill="#00000040"/>
      <circle r="84" fill="url(#door)" stroke="#59626E" stroke-width="3"/>
      ${holes}
      <circle r="32" fill="url(#steelDown)" stroke="#59626E" stroke-width="2"/>
      <circle r="15" fill="#59626E"/>
    </g>
    <path d="M150 48Q170 124 222 100" fill="none" stroke="#D5DAE0" stroke-width="5" stroke-dasharray="8 4"/>
    <rect x="28" y="21" width="92" height="18" rx="8" fill="url(#steelDown)" stroke="#39414C"/>
    ${drawShaded('<rect x="76" y="-6" width="26" height="72" rx="5"', '#F2C230', 'shadeAcross')}
    <circle cx="140" cy="30" r="22" fill="none" stroke="#D6382F" stroke-width="10"/>
    ${drawLabel(code, 0, -88)}`;
}

export function drawSafetyProp(code: string): string {
  return `${drawBlockWall()}
    ${drawRepeated([-214, 178], x => `<rect x="${x}" y="-180" width="36" height="360" fill="url(#steelAcross)"/>`)}
    <rect x="-36" y="-180" width="72" height="70" fill="url(#steelAcross)"/>
    ${drawShaded('<rect x="-244" y="-122" width="488" height="68" rx="8"', '#2F6B55')}
    <rect x="-168" y="-54" width="336" height="18" fill="url(#hazard)"/>
    ${drawShaded('<rect x="-270" y="102" width="540" height="90" rx="8"', '#2F6B55')}
    ${drawShaded('<rect x="-26" y="-28" width="52" height="124"', '#E8721C', 'shadeAcross')}
    ${drawRepeated([-36, 88], y => `<rect x="-50" y="${y}" width="100" height="14" rx="3" fill="#B9550E"/>`)}
    ${drawRepeated([0, 64], y => `<circle cy="${y}" r="6" fill="#4A2205"/>`)}
    <rect x="-42" y="26" width="92" height="12" rx="6" fill="url(#steelDown)" stroke="#39414C"/>
    <circle cx="64" cy="32" r="15" fill="none" stroke="#D6382F" stroke-width="7"/>
    ${drawLabel(code, 0, -88)}`;
}
