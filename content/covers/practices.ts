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
  SAGE,
  SLATE,
  TEAL,
  WOOD,
} from './palettes';
import {
  below,
  cloud,
  crescent,
  cup,
  flat,
  glimmer,
  glow,
  grass,
  hill,
  lamp,
  leaf,
  moon,
  nightWindow,
  pine,
  roundTree,
  stars,
  swell,
} from './scenery';
import { box, cover, disc, faded, line, oval, place, repeat, scatter, shape } from './svg';

/** Someone sitting cross-legged on the origin, without arms. */
const sitter = (fill: string) => [
  oval(0, -168, 24, 28, fill),
  box(-9, -150, 18, 26, fill),
  shape('M-42 -112Q-40 -130 0 -132T42 -112L32 -10H-32Z', fill),
  line('M-20 -30L-80 -16L20 -8M20 -30L80 -16L-20 -8', fill, 28),
];

const oneBreath = () =>
  cover(
    PLUM.sky,
    stars(20, 180),
    moon(300, 290, 104, '#F8DDB0'),
    hill(372, 280, PLUM.far),
    hill(416, 20, PLUM.mid, 16),
    below('M0 510Q300 400 600 510', PLUM.dark),
    place(
      { x: 300, y: 452, scale: 1.2 },
      sitter(PLUM.dark),
      line('M-36 -114L-56 -64L-80 -36M36 -114L56 -64L80 -36', PLUM.dark, 17),
    ),
  );

const hammock = () =>
  cover(
    INDIGO.sky,
    stars(),
    moon(300, 190, 32),
    hill(420, 160, INDIGO.far),
    [roundTree(50, 470, 380, INDIGO.near), roundTree(550, 470, 380, INDIGO.near)],
    line('M56 330L130 350M544 330L470 350', CREAM, 3),
    [
      oval(172, 352, 34, 14, CREAM),
      disc(186, 330, 22, '#D9A47C'),
      shape('M164 336A23 23 0 0 1 200 311Q180 318 178 342Z', AMBER.near),
    ],
    shape('M204 348Q240 326 290 356Q340 322 384 350L432 338L440 380L300 420L200 380Z', SAGE),
    oval(436, 336, 9, 19, CREAM),
    shape('M124 346Q300 408 476 346Q410 440 300 440T124 346Z', RUST),
    line('M166 376Q300 440 434 376', LAMPLIGHT, 4),
    hill(484, 0, INDIGO.dark, 8),
  );

const jar = () =>
  cover(
    TEAL.sky,
    stars(28),
    moon(480, 180, 28),
    hill(360, 90, TEAL.far),
    [flat(456, TEAL.dark), box(0, 448, 600, 16, TEAL.near)],
    glow(300, 300, 200, CREAM),
    faded(0.75, box(204, 232, 192, 218, '#A9DAD6', 30)),
    shape('M204 396Q250 382 300 394T396 390V420Q396 450 366 450H234Q204 450 204 420Z', '#C9A474'),
    shape('M204 420Q270 408 320 422T396 418Q396 450 366 450H234Q204 450 204 420Z', WOOD),
    scatter(26, [0, 1], (x, depth, size) =>
      disc(220 + x * 0.27, 384 - depth ** 2 * 100, 1.5 + size * 2, WOOD),
    ),
    line(
      'M240 160V180Q204 194 204 230V420Q204 450 234 450H366Q396 450 396 420V230Q396 194 360 180V160',
      CREAM,
      6,
    ),
    [box(230, 148, 140, 18, CREAM, 9), faded(0.7, line('M226 258V340', '#FFFFFF', 8))],
  );

const armchair = (x: number, fill: string, shade: string) =>
  place(
    { x, y: 462 },
    line('M-52 -20V0M52 -20V0', AMBER.dark, 9),
    box(-62, -190, 124, 160, fill, 40),
    [box(-66, -78, 132, 58, shade, 12), box(-54, -88, 108, 30, fill, 12)],
    [box(-84, -116, 32, 96, shade, 16), box(52, -116, 32, 96, shade, 16)],
    place({ x: 0, y: -118, turn: 8 }, box(-28, -26, 56, 52, CREAM, 12)),
  );

const twoChairs = () =>
  cover(
    [ROSE.dark, ROSE.near],
    [flat(440, ROSE.dark), oval(300, 472, 270, 34, ROSE.mid)],
    place({ x: 300, y: 340, scale: 1.2 }, lamp(GOLD)),
    [box(248, 338, 104, 12, WOOD, 6), line('M300 346V456M274 460H326', WOOD, 9)],
    [armchair(136, '#7BA393', '#5B8A72'), armchair(464, '#D98A68', RUST)],
  );

const sailingBoat = () =>
  cover(
    TEAL.sky,
    stars(30),
    moon(470, 190, 32),
    below(swell(366, 16, 300, 40), TEAL.far),
    place(
      { x: 270, y: 408, turn: -4 },
      shape('M-4 -250Q-40 -130 -122 -50H-4Z', CREAM),
      shape('M10 -224Q84 -140 100 -50H10Z', LAMPLIGHT),
      line('M3 -256V-30', TEAL.dark, 6),
      shape('M-126 -36H126Q104 20 60 20H-80Q-116 10 -126 -36Z', RUST),
    ),
    below(swell(424, 16, 300, 190), TEAL.mid),
    below(swell(484, 16, 300, 40), TEAL.near),
  );

/** One dandelion seed, pointing up from the origin. */
const seed = line('M0 0V-78M0 -78l-16 -14M0 -78l-6 -20M0 -78l6 -20M0 -78l16 -14', CREAM, 2.2);

const dandelion = () =>
  cover(
    MOSS.sky,
    hill(440, 300, MOSS.mid),
    line('M210 270Q222 400 190 520', MOSS.dark, 8),
    faded(0.12, disc(210, 264, 108, CREAM)),
    repeat(17, (step) => place({ x: 210, y: 264, turn: 100 + step * 18.5 }, seed)),
    repeat(12, (step) => place({ x: 210, y: 264, scale: 0.62, turn: 110 + step * 27 }, seed)),
    disc(210, 264, 14, GOLD),
    repeat(6, (step) =>
      place(
        {
          x: 330 + step * 38,
          y: 268 - step * 12 + (step % 2) * 56,
          scale: 0.6,
          turn: 20 + step * 7,
        },
        seed,
        oval(0, 0, 4, 9, GOLD),
      ),
    ),
    [hill(504, 60, MOSS.dark, 10), grass(30, 516, 80, MOSS.dark)],
  );

const evenPeak = () =>
  cover(
    ROSE.sky,
    stars(26),
    moon(480, 176, 26),
    below('M0 350L90 280L200 380L420 370L520 290L600 350', ROSE.far),
    shape('M300 136L464 420H136Z', ROSE.near),
    shape('M300 136L464 420H330Z', ROSE.dark),
    shape('M300 136L352 226L322 212L302 238L278 212L248 226Z', CREAM),
    flat(420, ROSE.mid),
    faded(0.45, shape('M136 420H464L300 600Z', ROSE.dark)),
    glimmer(490, 436, 4),
    [
      pine(44, 470, 150, ROSE.dark),
      pine(96, 480, 100, ROSE.dark),
      shape('M0 460Q110 462 170 520T200 600H0Z', ROSE.dark),
    ],
  );

const feather = () =>
  cover(
    INDIGO.sky,
    stars(50, 420),
    crescent(470, 170),
    faded(0.3, line('M200 110c-90 30 -70 70 20 84s90 40 50 70', CREAM, 3)),
    shape(
      'M170 364C190 290 260 280 310 276L330 296L336 272C390 266 450 256 500 222C490 300 440 346 392 366L362 356L372 374C300 398 220 398 170 364Z',
      CREAM,
    ),
    shape(
      'M170 364Q370 360 500 222C490 300 440 346 392 366L362 356L372 374C300 398 220 398 170 364Z',
      '#D5CFE6',
    ),
    line('M104 358Q340 384 476 248', '#9C96C8', 5),
    [cloud(90, 520, 2, INDIGO.far), cloud(500, 520, 1.8, INDIGO.far), flat(500, INDIGO.far)],
    [cloud(290, 580, 2.2, INDIGO.mid), flat(556, INDIGO.mid)],
  );

const windowSill = () =>
  cover(
    [MOSS.near, MOSS.mid],
    place({ x: 176, y: 118, scale: 1.24 }, nightWindow({ ...PLUM, dark: MOSS.dark })),
    [flat(450, MOSS.dark), box(50, 432, 500, 22, WOOD, 6)],
    repeat(5, (shoot) =>
      place(
        { x: 140, y: 366, scale: 1.25 - Math.abs(shoot - 2) * 0.18, turn: -150 + shoot * 30 },
        leaf(shoot % 2 ? '#79B08A' : SAGE, MOSS.mid),
      ),
    ),
    [shape('M102 368H178L166 432H114Z', RUST), box(96, 356, 88, 18, '#D98A68', 4)],
    place({ x: 450, y: 432, scale: 1.2 }, cup(CREAM)),
  );

const openHand = () =>
  cover(
    PLUM.sky,
    stars(20),
    glow(300, 290, 230, CREAM),
    hill(460, 200, PLUM.mid),
    [-76, 76, -40, 40, 0].map((turn) =>
      place(
        { x: 326, y: 346, turn },
        shape(
          'M0 0C-52 -40 -40 -110 0 -150C40 -110 52 -40 0 0Z',
          Math.abs(turn) === 40 ? '#EFBDC1' : CREAM,
        ),
      ),
    ),
    shape(
      'M90 380Q160 350 220 358L330 366Q354 372 350 390L384 388L476 344Q510 336 502 364Q450 430 380 452Q300 468 190 446L90 460Z',
      '#B9805A',
    ),
    line('M350 390Q330 404 264 400', '#8E5D3E', 4),
    [box(-20, 370, 120, 102, MOSS.mid), box(84, 364, 36, 114, SAGE, 12)],
  );

const stretch = () =>
  cover(
    ['#3A5674', '#E6C49C'],
    stars(16, 160),
    moon(300, 330, 116, '#F8E4BC'),
    hill(400, 400, SLATE.far),
    [pine(70, 440, 130, SLATE.mid), pine(530, 440, 160, SLATE.mid), hill(440, 100, SLATE.mid, 10)],
    [flat(466, SLATE.near), box(150, 462, 300, 12, RUST, 6)],
    place(
      { x: 300, y: 456, scale: 1.2 },
      sitter(SLATE.dark),
      line('M-34 -118L-60 -176Q-44 -226 6 -240M36 -114L60 -64L82 -36', SLATE.dark, 17),
    ),
  );

const shelf = () =>
  cover(
    [SLATE.dark, SLATE.mid],
    glow(440, 270, 200),
    [
      box(40, 420, 520, 22, WOOD, 6),
      shape('M110 442h18v52l-18 -12ZM472 442h18v40l-18 12Z', AMBER.mid),
    ],
    [box(74, 220, 42, 200, '#7BA393', 5), box(120, 190, 50, 230, RUST, 5)],
    line('M84 250h22M84 390h22M132 222h26M132 236h26M132 390h26', CREAM, 4),
    place(
      { x: 222, y: 420, turn: -13 },
      box(0, -196, 138, 196, CREAM, 8),
      box(0, -196, 18, 196, GOLD, 6),
      repeat(4, (row) =>
        line(`M36 ${-150 + row * 34}l6 7l11 -15M68 ${-150 + row * 34}h48`, SLATE.far, 4),
      ),
    ),
    [box(416, 310, 48, 100, '#EAD9C0', 6), box(396, 406, 88, 14, GOLD, 7)],
    shape(
      'M440 240C452 264 458 274 458 286A18 18 0 0 1 422 286C422 274 430 264 440 240Z',
      LAMPLIGHT,
    ),
  );

export const practiceCovers = {
  'one-breath-at-a-time': oneBreath,
  'head-to-heel': hammock,
  'letting-the-water-clear': jar,
  'after-a-hard-conversation': twoChairs,
  'even-keel': sailingBoat,
  'the-long-breath-out': dandelion,
  'three-equal-sides': evenPeak,
  'falling-feather': feather,
  'back-in-the-room': windowSill,
  'squeeze-and-soften': openHand,
  'shoulders-down': stretch,
  'shelve-the-day': shelf,
};
