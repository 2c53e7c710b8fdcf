export const LANDSCAPE_SIZE = {width: 1200, height: 900};

/** Each row is the top of the sky, the horizon, the sun, and three ridges from far to near. */
const PALETTES = [
  ['#F58B6B', '#FFE0B5', '#FFF6E0', '#C9677A', '#7D4470', '#3B2A55'],
  ['#4FA3D9', '#DFF3F7', '#FFFFFF', '#7FB5B0', '#3E8C7A', '#1C5449'],
  ['#F2B263', '#FCEBCB', '#FFFDF5', '#E39A5C', '#C4693D', '#7F3B27'],
  ['#17224D', '#4FB3A5', '#EAF6F2', '#35688A', '#22426B', '#111C38'],
  ['#9DB8E8', '#FBE3E8', '#FFFFFF', '#A9A5D1', '#6F78B0', '#39447A'],
  ['#2FA8C9', '#FDF1CF', '#FFE27A', '#62C2C0', '#1F93A6', '#0F5A75'],
  ['#6A4C93', '#FF9E7A', '#FFE8B8', '#A8567E', '#63356B', '#2A1B45'],
];

export const LANDSCAPE_COUNT = PALETTES.length;

function drawRidge(seed: number, layerIndex: number, color: string): string {
  const points = Array.from({length: 61}, (_, pointIndex) => {
    const phase = pointIndex / 9 + seed * 2.1 + layerIndex * 1.7;
    const peakHeight =
      (1 - Math.abs(Math.sin(phase))) * (190 - layerIndex * 55) +
      Math.sin(phase * 4.3) * 14;
    return `${pointIndex * 20},${Math.round(580 + layerIndex * 110 - peakHeight)}`;
  });
  return `<polygon fill="${color}" points="0,900 ${points.join(' ')} 1200,900"/>`;
}

/** Returns an SVG of mountains under a sun. `index` is below `LANDSCAPE_COUNT`. */
export function drawLandscape(index: number): string {
  const [sky, horizon, sun, ...ridges] = PALETTES[index];
  const sunCenter = `cx="${300 + ((index * 370) % 620)}" cy="${260 + (index % 3) * 50}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    <circle ${sunCenter} r="130" fill="${sun}" opacity="0.25"/>
    <circle ${sunCenter} r="80" fill="${sun}"/>
    ${ridges.map((color, layerIndex) => drawRidge(index, layerIndex, color)).join('')}
  </svg>`;
}
