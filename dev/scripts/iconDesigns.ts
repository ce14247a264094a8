import type { AppIconName } from '../../src/services/platform/system';

/** SVG fragments on a 1024 by 1024 canvas. */
export interface IconDesign {
  background: string;
  foreground: string;
}

function drawGradient(topColor: string, bottomColor: string): string {
  return `
    <linearGradient id="background" x1="0" y1="0" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="1024" height="1024" fill="url(#background)"/>`;
}

/** Draws the keys whose digits, 1 to 9, are in `digits`. */
function drawKeys(digits: string, radius: number, color: string): string {
  const circles = [...digits].map((digit) => {
    const index = Number(digit) - 1;
    const x = 288 + (index % 3) * 224;
    const y = 288 + Math.floor(index / 3) * 224;
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
  });
  return circles.join('');
}

function drawHandset(color: string): string {
  return `
    <g transform="translate(730 742) rotate(45)" fill="${color}">
      <path d="M-52 -4 Q0 24 52 -4" fill="none" stroke="${color}" stroke-width="24" stroke-linecap="round"/>
      <rect x="-68" y="-27" width="42" height="34" rx="12" transform="rotate(22 -47 -8)"/>
      <rect x="26" y="-27" width="42" height="34" rx="12" transform="rotate(-22 47 -8)"/>
    </g>`;
}

/** The app's mark in one color: eight keys, and a ninth with the handset cut out. */
export function drawMark(color: string): string {
  return `
    <mask id="handset"><rect width="1024" height="1024" fill="#FFF"/>${drawHandset('#000')}</mask>
    ${drawKeys('12345678', 84, color)}
    <g mask="url(#handset)">${drawKeys('9', 108, color)}</g>`;
}

/** The digit 9, traced across keys 6, 4, 1, 3, 9 and 7. */
const NINE_PATH = 'M736 512 H288 V288 H736 V736 H288';

export const ICON_DESIGNS: Record<AppIconName, IconDesign> = {
  classic: {
    background: drawGradient('#3567F0', '#1A43C0'),
    foreground:
      drawKeys('12345678', 84, '#FFF') + drawKeys('9', 108, '#2FD072') + drawHandset('#FFF'),
  },
  midnight: {
    background: drawGradient('#1B2236', '#080A10'),
    foreground: `
      <linearGradient id="trace" gradientUnits="userSpaceOnUse" x1="220" y1="220" x2="800" y2="800">
        <stop stop-color="#62D6FF"/><stop offset=".5" stop-color="#4C7BFF"/><stop offset="1" stop-color="#9A63FF"/>
      </linearGradient>
      <filter id="glow" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="40"/></filter>
      <g fill="none" stroke="url(#trace)" stroke-width="56" stroke-linecap="round" stroke-linejoin="round">
        <path d="${NINE_PATH}" filter="url(#glow)" opacity=".8"/>
        <path d="${NINE_PATH}"/>
      </g>
      ${drawKeys('123456789', 68, 'url(#trace)')}`,
  },
  // The character for nine, on the nine-square grid of calligraphy practice paper.
  paper: {
    background: drawGradient('#FFFCF5', '#F2EADA'),
    foreground: `
      <g fill="none" stroke="#D2493A">
        <rect x="182" y="182" width="660" height="660" rx="56" stroke-width="18"/>
        <path d="M402 182 V842 M622 182 V842 M182 402 H842 M182 622 H842" stroke-width="8" opacity=".55"/>
      </g>
      <g fill="none" stroke="#14171F" stroke-width="60" stroke-linecap="round" stroke-linejoin="round">
        <path d="M458 282 C458 500 424 636 284 738"/>
        <path d="M300 432 L606 410 C590 510 584 590 584 664 Q584 734 650 734 H690 Q746 734 750 644"/>
      </g>`,
  },
  // A sun divided into nine keys.
  sunrise: {
    background: drawGradient('#F0436B', '#FF9A2E'),
    foreground: `
      <linearGradient id="sun" x1="0" y1="0" x2="0" y2="1">
        <stop stop-color="#FFE08A"/><stop offset="1" stop-color="#FFF"/>
      </linearGradient>
      <mask id="keys">
        ${[112, 414, 644]
          .flatMap((x) => [112, 414, 644].map((y) => [x, y]))
          .map(([x, y]) => {
            const size = `width="${x === 414 ? 196 : 268}" height="${y === 414 ? 196 : 268}"`;
            return `<rect x="${x}" y="${y}" ${size} rx="34" fill="#FFF"/>`;
          })
          .join('')}
      </mask>
      <circle cx="512" cy="512" r="370" fill="url(#sun)" mask="url(#keys)"/>`,
  },
};
