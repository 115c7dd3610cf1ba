// Pictures for the demo's videos, on a 720 by 720 square.

const INK = '#22303C';

function house(roof: string): string {
  return `
    <circle cx="600" cy="110" r="56" fill="#FFD166"/>
    <rect y="600" width="720" height="400" fill="#5FA463"/>
    <rect x="468" y="190" width="56" height="130" fill="#A4553F"/>
    <rect x="150" y="390" width="420" height="230" fill="#FAF3E6"/>
    <path d="M100 400 360 170 620 400Z" fill="${roof}"/>
    <path d="M168 340H552M236 280H484M304 220H416" stroke="#fff" stroke-opacity=".25" stroke-width="6"/>
    <rect x="322" y="480" width="76" height="140" rx="6" fill="#0B6FB8"/>
    <path d="M190 450h90v80h-90zM440 450h90v80h-90z" fill="#BFE3F7" stroke="${INK}" stroke-width="6"/>`;
}

function drops(x: number, y: number, count: number, dx = 0, dy = 80): string {
  return Array.from(
    { length: count },
    (_, index) =>
      `<path transform="translate(${x + index * dx} ${y + index * dy})" d="M0 0q26 36 0 44q-26-8 0-44" fill="#1DA1F2"/>`
  ).join('');
}

export const SCENES = {
  roof: { sky: '#BFE3F7', art: house('#44566C') },
  newRoof: { sky: '#FCE3C0', art: house('#B5482F') },
  storm: {
    sky: '#7D8FA3',
    art: `${house('#38444D')}
      <path d="M470 170a60 60 0 0 1 20-116a84 84 0 0 1 156-10a64 64 0 0 1 24 126z" fill="#4A5868"/>
      <path d="M150 40 90 170h50l-30 110 110-150h-56l46-90z" fill="#FFD166"/>`,
  },
  gutters: {
    sky: '#CDEBDD',
    art: `${house('#5B4A42')}
      <path d="M96 402H600V596h34" fill="none" stroke="#E1E8ED" stroke-width="20" stroke-linejoin="round"/>
      ${drops(110, 430, 2)}`,
  },
  ceilingStain: {
    sky: '#F1EBDF',
    art: `
      <path d="M0 300 140 360H720V1000H0z" fill="#D9CDB8"/>
      <path d="M140 360V1000" stroke="#C3B59C" stroke-width="6"/>
      <path d="M230 150q30-90 160-70t160 80-90 100-190-20-40-90" fill="#C9A56F"/>
      <path d="M300 160q30-50 100-36t80 50-70 44-110-58" fill="#A67C42"/>
      ${drops(390, 250, 4)}
      <path d="M310 600h160l-20 150H330z" fill="#C62828"/>`,
  },
  pipes: {
    sky: '#DCEBF5',
    art: `
      <path d="M-20 200H260V440a100 100 0 0 0 200 0V320H740" fill="none" stroke="#7A8A96" stroke-width="70" stroke-linejoin="round"/>
      <path d="M210 330h100M410 410h100M120 150v100M610 270v100" stroke="${INK}" stroke-width="28"/>
      ${drops(360, 596, 2)}`,
  },
  bulb: {
    sky: '#2C3E55',
    art: `
      <circle cx="360" cy="310" r="240" fill="#FFD166" opacity=".15"/>
      <path d="M290 500c0-70-80-90-80-200a150 150 0 0 1 300 0c0 110-80 130-80 200z" fill="#FFD166"/>
      <path d="M300 530h120M300 570h120M330 610h60" stroke="#D7DBDC" stroke-width="28" stroke-linecap="round"/>`,
  },
} as const;

export type SceneName = keyof typeof SCENES;
