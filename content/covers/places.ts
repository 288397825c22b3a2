import {
  AMBER,
  CREAM,
  GOLD,
  INDIGO,
  LAMPLIGHT,
  MOSS,
  PLUM,
  RUST,
  SAGE,
  SLATE,
  TEAL,
  WOOD,
} from './palettes';
import {
  below,
  crescent,
  flat,
  glimmer,
  glow,
  grass,
  hill,
  moon,
  nightWindow,
  pine,
  ripples,
  stars,
} from './scenery';
import { box, cover, disc, faded, line, oval, place, repeat, ring, scatter, shape } from './svg';

const surf = (course: string, fill: string) => [below(course, fill), line(course, CREAM, 7)];

const longShore = () =>
  cover(
    [TEAL.sky[0], '#9CC6BA'],
    stars(30, 240),
    moon(420, 186),
    shape('M0 236Q80 226 130 262T240 286H0Z', TEAL.near),
    flat(284, TEAL.mid),
    glimmer(420, 294, 3),
    surf('M0 322Q70 336 140 328T290 342T450 346T600 362', TEAL.far),
    surf('M0 352Q60 378 140 366T290 390T450 400T600 426', '#6FB2AE'),
    surf('M0 386Q50 424 130 410T280 446T440 464T600 500', '#B79F80'),
    below('M0 424Q120 440 260 482T600 548', '#D9BF98'),
    place(
      { x: 96, y: 474, turn: 14 },
      repeat(5, (arm) => place({ x: 0, y: 0, turn: arm * 72 }, line('M0 0V-15', RUST, 7))),
    ),
  );

const stone = (x: number, y: number, scale: number) =>
  place(
    { x, y, scale },
    faded(0.7, line('M-58 2Q0 22 58 2', CREAM, 4)),
    shape('M-48 0Q-48 -38 -8 -42Q44 -44 48 0Q0 14 -48 0Z', '#56636B'),
    shape('M-36 -20Q-28 -40 -6 -42Q26 -43 38 -24Q0 -32 -36 -20Z', '#8C9A9C'),
  );

const stonyBrook = () =>
  cover(
    MOSS.sky,
    stars(20, 180),
    moon(330, 152, 26),
    hill(240, 120, MOSS.far, 16),
    hill(286, 380, MOSS.mid, 14),
    below('M0 340Q200 330 300 380T600 350', MOSS.near),
    shape(
      'M316 238C240 270 330 290 230 340S70 450 30 600H560C560 480 420 430 420 370S300 280 344 238Z',
      '#7DB8B8',
    ),
    faded(
      0.7,
      line(
        'M318 296q14 14 4 30M262 366q-26 14 -40 34M350 384q8 22 26 38M270 452q-12 26 -10 56M420 500q14 22 16 50M150 520q-14 22 -18 44',
        CREAM,
        4,
      ),
    ),
    [
      stone(366, 332, 0.55),
      stone(300, 410, 0.8),
      stone(170, 462, 1.15),
      stone(440, 466, 1.3),
      stone(320, 556, 1),
    ],
    [pine(70, 360, 220, MOSS.dark), pine(146, 320, 140, MOSS.near), pine(540, 380, 240, MOSS.dark)],
  );

const lakeJetty = () =>
  cover(
    PLUM.sky,
    stars(22, 200),
    moon(410, 236, 40),
    hill(272, 330, PLUM.far, 26),
    hill(300, 60, PLUM.mid, 12),
    flat(316, '#A9788A'),
    glimmer(420, 326, 6),
    [ripples(372, 462, 110), ripples(130, 440, 80), ripples(318, 384, 60)],
    shape('M214 350H300L404 600H50Z', PLUM.near),
    repeat(8, (plank) => {
      const depth = ((plank + 1) / 9) ** 1.5;
      return line(`M${214 - depth * 164} ${350 + depth * 250}H${300 + depth * 104}`, PLUM.dark, 3);
    }),
    [box(198, 324, 12, 52, PLUM.dark, 4), box(304, 324, 12, 58, PLUM.dark, 4)],
    [box(132, 398, 20, 88, PLUM.dark, 6), box(342, 398, 20, 88, PLUM.dark, 6)],
  );

const FLAME =
  'M0 0C-60 0 -76 -50 -48 -92C-44 -74 -36 -68 -30 -66C-36 -110 -10 -140 8 -160C8 -124 40 -110 40 -78C48 -82 52 -90 54 -100C80 -50 60 0 0 0Z';

const hearth = () =>
  cover(
    AMBER.sky,
    box(90, 160, 420, 320, AMBER.mid),
    repeat(24, (brick) => {
      const row = Math.floor(brick / 4);
      return faded(
        0.5,
        box(100 + (brick % 4) * 92 + (row % 2) * 40, 182 + row * 48, 84, 38, AMBER.far, 5),
      );
    }),
    box(64, 136, 472, 30, AMBER.dark, 6),
    shape('M160 480V320Q160 216 300 216T440 320V480Z', AMBER.dark),
    glow(300, 380, 170, GOLD),
    place({ x: 300, y: 436, scale: 1.15 }, shape(FLAME, RUST)),
    place({ x: 300, y: 436, scale: 0.82, mirror: true }, shape(FLAME, GOLD)),
    place({ x: 300, y: 436, scale: 0.46 }, shape(FLAME, '#FBE7B0')),
    [
      line('M216 458L372 428', AMBER.mid, 28),
      line('M230 428L384 458', WOOD, 28),
      disc(384, 458, 10, LAMPLIGHT),
    ],
    flat(476, AMBER.near),
    faded(0.25, oval(300, 512, 190, 22, GOLD)),
  );

const cricket = (fill: string) => [
  line('M46 -24C70 -80 110 -96 150 -92M50 -20C90 -56 124 -56 156 -40', fill, 2.5),
  line('M24 0l14 16l-2 16M4 2l-4 16l-12 14M-76 -4l-20 -8', fill, 4),
  shape('M-80 -4Q-40 -38 26 -28V4Q-36 18 -80 -4Z', fill),
  oval(40, -12, 18, 19, fill),
  shape('M-2 -6L-50 -66L-58 -62Q-46 -20 -18 2Z', fill),
  line('M-54 -64L-72 30h-14', fill, 4.5),
  disc(46, -17, 3.5, LAMPLIGHT),
];

const meadowCrickets = () =>
  cover(
    ['#1C3044', '#5C8C7C'],
    stars(),
    moon(300, 290, 132, '#F1E6BE'),
    hill(450, 200, MOSS.mid, 14),
    grass(46, 500, 170, MOSS.near),
    shape('M60 560Q110 350 290 356Q400 360 480 410Q390 372 290 370Q130 372 84 560Z', MOSS.dark),
    place({ x: 290, y: 322, scale: 1.15 }, cricket(MOSS.dark)),
    flat(510, MOSS.dark),
    grass(34, 520, 130, MOSS.dark),
    scatter(9, [330, 490], (x, y) => [
      faded(0.2, disc(x, y, 10, LAMPLIGHT)),
      disc(x, y, 3, LAMPLIGHT),
    ]),
  );

const carriage = (x: number) => [
  box(x, -72, 138, 60, INDIGO.dark, 10),
  repeat(4, (pane) => box(x + 13 + pane * 30, -58, 22, 22, LAMPLIGHT, 4)),
  [disc(x + 28, -10, 11, INDIGO.dark), disc(x + 110, -10, 11, INDIGO.dark)],
];

const slowTrain = () =>
  cover(
    [INDIGO.sky[0], '#9A8CC4'],
    stars(),
    crescent(500, 168),
    hill(350, 100, '#6A68A8', 18),
    repeat(5, (puff) =>
      faded(
        0.6 - puff * 0.1,
        oval(446 - puff * 62, 272 - Math.sqrt(puff) * 30, 20 + puff * 8, 14 + puff * 4, CREAM),
      ),
    ),
    place(
      { x: 0, y: 412, scale: 1.12 },
      [carriage(-4), carriage(142), line('M0 -22H320', INDIGO.dark, 5)],
      faded(0.3, shape('M446 -48L560 -78V-8Z', LAMPLIGHT)),
      shape(
        'M286 -94H352V-86H346V-68H404L400 -104H428L424 -68Q448 -66 448 -44V-24L466 -4H424V-16H292V-86H286Z',
        INDIGO.dark,
      ),
      [
        disc(372, -68, 12, INDIGO.dark),
        box(304, -76, 28, 26, LAMPLIGHT, 4),
        disc(448, -48, 6, CREAM),
      ],
      [
        disc(320, -20, 21, INDIGO.dark),
        disc(366, -17, 18, INDIGO.dark),
        disc(406, -12, 13, INDIGO.dark),
      ],
    ),
    flat(412, INDIGO.mid),
    box(0, 411, 600, 6, INDIGO.dark),
    hill(484, 300, INDIGO.near, 16),
  );

const bedsideFan = () =>
  cover(
    [SLATE.near, SLATE.mid],
    place({ x: 380, y: 140, scale: 0.9 }, nightWindow({ ...INDIGO, dark: SLATE.dark })),
    flat(466, SLATE.dark),
    [box(208, 380, 24, 76, SAGE), shape('M152 468Q156 436 220 436T288 468Z', SAGE)],
    faded(0.5, disc(220, 272, 126, SLATE.dark)),
    repeat(4, (blade) =>
      place(
        { x: 220, y: 272, turn: 20 + blade * 90 },
        shape('M0 0C-56 -50 -44 -110 4 -110C56 -108 44 -50 0 0Z', SAGE),
      ),
    ),
    faded(
      0.4,
      repeat(8, (wire) =>
        place({ x: 220, y: 272, turn: wire * 22.5 }, line('M-126 0H126', CREAM, 2)),
      ),
    ),
    [ring(220, 272, 128, 128, CREAM), ring(220, 272, 125, 125, CREAM), disc(220, 272, 22, CREAM)],
    faded(0.45, line('M366 404q36 -16 72 0t72 0M386 432q36 -16 72 0t72 0', CREAM, 4)),
  );

export const placeCovers = {
  'long-shore': longShore,
  'stony-brook': stonyBrook,
  'lake-jetty': lakeJetty,
  hearth,
  'meadow-crickets': meadowCrickets,
  'slow-train': slowTrain,
  'bedside-fan': bedsideFan,
};
