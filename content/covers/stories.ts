import {
  AMBER,
  CREAM,
  GOLD,
  INDIGO,
  LAMPLIGHT,
  MOSS,
  PLUM,
  ROSE,
  RUST,
  SLATE,
  TEAL,
  WOOD,
} from './palettes';
import {
  below,
  cottage,
  crescent,
  flat,
  glimmer,
  glow,
  grass,
  hill,
  leaf,
  moon,
  nightWindow,
  pine,
  ripples,
  roundTree,
  snow,
  stars,
  waves,
} from './scenery';
import { box, cover, disc, faded, line, oval, place, repeat, scatter, shape, within } from './svg';

const lighthouse = () =>
  cover(
    INDIGO.sky,
    stars(),
    faded(0.24, shape('M230 186L600 110V270ZM230 186L0 140V234Z', LAMPLIGHT)),
    glow(230, 186, 80),
    flat(400, INDIGO.far),
    shape('M40 470Q110 404 220 404T440 470Z', INDIGO.dark),
    shape('M202 214H258L276 416H184Z', CREAM),
    shape('M198 256H262L266 298H194ZM191 338H269L273 380H187Z', RUST),
    [box(208, 168, 44, 40, LAMPLIGHT), box(190, 204, 80, 12, INDIGO.dark, 3)],
    shape('M200 170L230 138L260 170Z', INDIGO.dark),
    [box(224, 308, 12, 20, INDIGO.near, 6), box(220, 388, 20, 30, INDIGO.dark, 8)],
    place({ x: 332, y: 428, scale: 0.6 }, cottage('#8C8AC0', INDIGO.dark)),
    [waves(462, 0, INDIGO.mid), waves(508, 90, INDIGO.near)],
  );

const loaf = (x: number, y: number, scale: number, crust: string) =>
  place(
    { x, y, scale },
    shape('M-96 -22C-96 -110 96 -110 96 -22Q96 0 70 0H-70Q-96 0 -96 -22Z', crust),
    line('M-56 -62q16 10 20 30M-14 -76q18 14 22 38M30 -72q16 12 20 32', '#FBE7B0', 9),
  );

const bakery = () =>
  cover(
    AMBER.sky,
    place({ x: 400, y: 130, scale: 0.8 }, nightWindow({ ...INDIGO, dark: AMBER.dark })),
    glow(220, 220, 220),
    [
      line('M220 0V140', AMBER.dark, 5),
      disc(220, 186, 17, CREAM),
      shape('M160 184Q166 134 220 134T280 184Z', AMBER.dark),
    ],
    [flat(440, AMBER.near), box(0, 432, 600, 22, WOOD)],
    shape('M40 434Q20 350 58 300L46 276H140L128 300Q166 350 146 434Z', '#E6D3B4'),
    line('M58 300H128M93 408V340m0 18l-13 -13m13 13l13 -13m-13 34l-13 -13m13 13l13 -13', WOOD, 5),
    [loaf(450, 434, 0.95, '#BF7C42'), loaf(272, 440, 1.35, GOLD)],
    faded(0.45, line('M246 300c-14 -18 14 -28 0 -48M296 300c-14 -18 14 -28 0 -48', CREAM, 5)),
  );

const canalBoat = () =>
  cover(
    PLUM.sky,
    stars(20, 200),
    moon(150, 206, 34),
    hill(290, 250, PLUM.far),
    [
      roundTree(280, 330, 110, PLUM.mid),
      roundTree(520, 330, 200, PLUM.mid),
      hill(336, 40, PLUM.mid, 8),
    ],
    flat(400, '#8B6482'),
    shape('M330 420V290Q480 240 600 262V420H570V380A84 84 0 0 0 402 380V420Z', '#A65F55'),
    line('M326 288Q480 238 600 260', '#D49A7E', 10),
    [
      box(150, 292, 12, 36, PLUM.dark),
      repeat(4, (plant) => disc(240 + plant * 20, 312, 13, MOSS.mid)),
    ],
    [box(96, 326, 290, 66, MOSS.mid, 8), box(88, 320, 306, 12, RUST, 6)],
    repeat(5, (pane) => disc(134 + pane * 54, 358, 14, LAMPLIGHT)),
    line('M62 386V346L88 340', GOLD, 5),
    shape('M44 384H400L456 370Q450 420 410 430H70Q44 420 44 384Z', PLUM.dark),
    line('M52 394H402L444 384', CREAM, 3),
    [glimmer(160, 442, 4, LAMPLIGHT), glimmer(320, 442, 4, LAMPLIGHT)],
    [flat(540, PLUM.near), grass(40, 545, 70, PLUM.near)],
  );

const observatory = () =>
  cover(
    ['#12163A', '#5C4F96'],
    place(
      { x: 300, y: 200, turn: -28 },
      repeat(3, (band) => faded(0.07, oval(0, 0, 460, 30 + band * 30, CREAM))),
    ),
    stars(170, 420),
    below('M0 420L90 370L170 410L420 400L510 356L600 400', ROSE.near),
    shape('M186 330A104 104 0 0 1 394 330Z', '#E4E0EE'),
    shape('M284 226Q318 262 318 330H376Q376 266 338 238Q312 224 284 226Z', INDIGO.dark),
    place(
      { x: 338, y: 300, turn: 36 },
      box(-16, -124, 32, 124, GOLD, 12),
      box(-21, -136, 42, 20, LAMPLIGHT, 4),
    ),
    [box(194, 330, 192, 96, '#B4AED2'), box(180, 324, 220, 14, '#8C86B8', 4)],
    [box(232, 368, 30, 56, RUST, 4), box(310, 364, 34, 22, RUST, 4)],
    below('M0 500L130 432L190 416H400L470 440L600 490', ROSE.dark),
    below('M0 530Q200 470 360 520T600 520', INDIGO.dark),
  );

const sheep = (x: number, y: number, scale: number) =>
  place(
    { x, y, scale },
    line('M-22 -14V6M20 -14V6', MOSS.dark, 6),
    oval(0, -34, 38, 22, CREAM),
    repeat(9, (curl) =>
      disc(Math.cos(curl * 0.7) * 30, -34 + Math.sin(curl * 0.7) * 16, 13, CREAM),
    ),
    place(
      { x: 44, y: -44, turn: 36 },
      oval(0, 0, 17, 11, AMBER.near),
      oval(-14, 8, 4, 9, AMBER.near),
    ),
  );

const flock = () =>
  cover(
    ['#3F4670', '#E8B98E'],
    stars(18, 160),
    below('M0 280L130 140L230 250L310 180L450 310L600 260', '#6C6C96'),
    shape(
      'M130 140L178 193L150 184L130 204L110 182L84 190ZM310 180L348 215L322 212L304 226L280 206Z',
      '#E9E3EE',
    ),
    below('M0 290Q240 300 600 390', MOSS.far),
    [pine(520, 376, 100, MOSS.near), pine(566, 388, 130, MOSS.near)],
    [sheep(60, 322, 0.5), sheep(140, 334, 0.56), sheep(230, 350, 0.62)],
    below('M0 370Q300 380 600 460', MOSS.mid),
    place(
      { x: 476, y: 456 },
      shape('M-24 0L-13 -82H13L24 0Z', RUST),
      disc(0, -94, 13, LAMPLIGHT),
      [oval(0, -103, 25, 5, AMBER.near), oval(0, -108, 12, 9, AMBER.near)],
      line('M42 4V-108c0 -20 22 -20 22 -4M10 -66L42 -56', AMBER.near, 5),
    ),
    [sheep(110, 440, 1.1), sheep(366, 446, 0.9), sheep(246, 476, 1.3)],
    hill(536, 0, MOSS.near, 16),
  );

const pigeon = (x: number, y: number, scale: number) =>
  place({ x, y, scale }, line('M-20 -4Q-8 -14 0 2Q8 -14 20 -4', CREAM, 4));

const clockTower = () =>
  cover(
    ROSE.sky,
    stars(24, 220),
    crescent(110, 170, 0.9),
    hill(410, 150, ROSE.far, 10),
    [roundTree(40, 450, 130, ROSE.mid), roundTree(566, 450, 140, ROSE.mid)],
    [box(236, 190, 128, 300, ROSE.near), shape('M220 196L300 104L380 196Z', ROSE.dark)],
    glow(300, 266, 100),
    disc(300, 266, 50, CREAM),
    repeat(12, (hour) =>
      place({ x: 300, y: 266, turn: hour * 30 }, line('M0 -43V-38', ROSE.mid, 3)),
    ),
    line('M276 266H300V234', ROSE.dark, 6),
    box(288, 346, 24, 44, LAMPLIGHT, 12),
    place({ x: 150, y: 478, scale: 1.25 }, cottage(ROSE.near, ROSE.dark)),
    place({ x: 446, y: 478, scale: 1.1, mirror: true }, cottage(ROSE.near, ROSE.dark)),
    flat(478, ROSE.dark),
    [pigeon(430, 210, 1.1), pigeon(484, 176, 0.8), pigeon(500, 240, 0.7)],
  );

const sleepingCat = [
  oval(16, -52, 104, 62, GOLD),
  line('M10 -110q12 16 6 36M46 -108q12 16 4 36M80 -96q8 16 0 30', '#BF7C42', 9),
  shape('M-112 -66L-114 -124L-74 -96ZM-56 -98L-18 -122L-20 -62Z', GOLD),
  oval(-66, -54, 54, 46, '#EDB872'),
  line('M-98 -58q10 10 20 0M-54 -58q10 10 20 0M-70 -42l4 4l4 -4', AMBER.near, 4),
  line('M104 -34C108 8 10 6 -44 -2', '#BF7C42', 26),
  line('M-44 -2l-14 -3', CREAM, 26),
];

const glasshouseCat = () => {
  const dome = 'M50 600V330C50 60 550 60 550 330V600Z';
  return cover(
    SLATE.sky,
    snow(70),
    within(dome, faded(0.85, flat(0, MOSS.mid)), glow(300, 400, 260)),
    faded(
      0.6,
      line(
        `${dome}M300 128V600M300 128Q170 170 170 330V600M300 128Q430 170 430 330V600M50 330H550M88 220H512`,
        CREAM,
        4,
      ),
    ),
    repeat(4, (frond) => [
      place(
        { x: 60, y: 480, scale: 2.1 - frond * 0.2, turn: -92 + frond * 22 },
        leaf(frond % 2 ? MOSS.near : MOSS.dark, MOSS.mid),
      ),
      place(
        { x: 540, y: 480, scale: 2.1 - frond * 0.2, turn: -88 - frond * 22 },
        leaf(frond % 2 ? MOSS.near : MOSS.dark, MOSS.mid),
      ),
    ]),
    [flat(470, MOSS.dark), box(140, 446, 320, 34, MOSS.far, 17)],
    place({ x: 300, y: 446, scale: 1.15 }, sleepingCat),
  );
};

const otter = (fur: string) => [
  line('M-120 -2Q-156 -6 -176 -24', fur, 18),
  place({ x: -100, y: -40, turn: -18 }, oval(0, 0, 12, 28, fur), oval(24, 2, 12, 26, fur)),
  oval(-14, 0, 116, 42, fur),
  [disc(62, -66, 9, fur), disc(132, -52, 9, fur)],
  place(
    { x: 94, y: -32, turn: 12 },
    oval(0, 0, 46, 40, '#D9BF9C'),
    oval(0, 14, 22, 15, CREAM),
    shape('M-9 2H9L0 13Z', AMBER.dark),
    line('M-29 -8q7 7 14 0M15 -8q7 7 14 0M-8 20q8 2 8 -7q0 9 8 7', AMBER.dark, 3),
    line('M-22 14l-30 -2M-22 19l-28 8M22 14l30 -2M22 19l28 8', CREAM, 1.6),
  ),
  line('M-34 -40Q-52 0 -36 36', MOSS.far, 16),
  line('M40 -4Q18 -18 24 -40', AMBER.mid, 20),
];

const otters = () =>
  cover(
    TEAL.sky,
    stars(34, 220),
    moon(150, 176, 32),
    shape('M420 242Q490 180 600 186V242Z', TEAL.near),
    flat(240, TEAL.far),
    glimmer(150, 248, 2),
    place({ x: 330, y: 274, scale: 0.5, mirror: true }, otter('#7E563E')),
    waves(284, 40, TEAL.mid),
    ripples(300, 424, 290),
    place({ x: 316, y: 410, scale: 1.4 }, otter(WOOD)),
    faded(0.9, waves(444, 120, TEAL.near)),
    scatter(10, [474, 570], (x, y, size) =>
      place(
        { x, y, scale: 0.6, turn: size * 40 - 20 },
        shape('M0 0Q40 -24 80 -4T160 0Q120 24 80 10T0 0Z', MOSS.mid),
      ),
    ),
  );

export const storyCovers = {
  'the-lighthouse-stairs': lighthouse,
  'bread-for-the-morning': bakery,
  'five-locks-down': canalBoat,
  'a-letter-from-the-observatory': observatory,
  'the-sheep-come-down': flock,
  'the-town-with-the-slow-clock': clockTower,
  'the-glasshouse-cat': glasshouseCat,
  'where-the-otters-sleep': otters,
};
