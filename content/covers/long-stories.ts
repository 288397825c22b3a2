import {
  AMBER,
  CREAM,
  GOLD,
  INDIGO,
  LAMPLIGHT,
  MOSS,
  RUST,
  SAGE,
  SLATE,
  TEAL,
  WOOD,
} from './palettes';
import {
  cloud,
  crescent,
  flat,
  glow,
  grass,
  hill,
  lamp,
  moon,
  nightWindow,
  ripples,
  roundTree,
  stars,
} from './scenery';
import { box, cover, disc, faded, line, oval, place, repeat, shape, within } from './svg';

const sleeperWindow = () => {
  const pane =
    'M130 120H470Q510 120 510 160V330Q510 370 470 370H130Q90 370 90 330V160Q90 120 130 120Z';
  return cover(
    [AMBER.near, AMBER.mid],
    within(
      pane,
      [flat(0, INDIGO.mid), stars(90, 290), moon(390, 220, 32)],
      [flat(296, '#8C7F7A'), hill(330, 80, '#B39868', 5)],
      [box(176, 246, 22, 52, '#C9C4DC'), shape('M174 247L187 232L200 247Z', INDIGO.near)],
      line('M290 190V372M274 204H306', INDIGO.dark, 6),
      line('M80 196Q180 246 290 202Q410 290 520 214', INDIGO.dark, 2),
      box(80, 110, 440, 50, MOSS.mid),
    ),
    line(pane, WOOD, 14),
    [line('M220 162V176', GOLD, 3), disc(220, 180, 6, GOLD)],
    [flat(500, AMBER.dark), box(-20, 440, 640, 66, CREAM, 20)],
    place({ x: 110, y: 420, turn: 10 }, box(-76, -30, 152, 62, '#FFF9EC', 28)),
    shape('M200 520V436Q260 396 340 418T480 412T620 424V520Z', RUST),
    [shape('M186 520V440Q200 424 232 416V520Z', '#E6D3B4'), line('M234 490H600', GOLD, 6)],
    [glow(44, 300, 110), shape('M28 276H60L70 314H18Z', LAMPLIGHT), line('M44 316V334H0', GOLD, 5)],
  );
};

const JAR_COLOURS = [TEAL.far, SLATE.far, MOSS.far, INDIGO.far, TEAL.sky[1]];

const jar = (x: number, y: number, scale: number, colour: string) =>
  place(
    { x, y, scale },
    box(-34, -92, 68, 92, colour, 14),
    box(-27, -104, 54, 14, GOLD, 4),
    cloud(0, -58, 0.28, CREAM),
    repeat(6, (drop) => line(`M${-19 + drop * 8} ${-48 + (drop % 2) * 14}l-2 10`, '#E4F0F4', 2)),
    box(-34, -14, 68, 14, '#B7D8DE', 7),
  );

const rainLibrary = () =>
  cover(
    [SLATE.dark, SLATE.mid],
    repeat(3, (shelf) => [
      repeat(7, (index) =>
        jar(
          40 + index * 84 + (shelf % 2) * 20,
          100 + shelf * 124,
          0.72 + ((index * 3 + shelf) % 4) * 0.08,
          JAR_COLOURS[(index + shelf * 2) % JAR_COLOURS.length]!,
        ),
      ),
      box(0, 100 + shelf * 124, 600, 12, WOOD),
    ]),
    faded(0.35, flat(0, SLATE.dark)),
    [flat(486, AMBER.near), box(0, 474, 600, 18, WOOD)],
    place({ x: 470, y: 474, scale: 1.05 }, lamp(RUST)),
    [glow(250, 370, 190, SAGE), jar(250, 474, 2.1, TEAL.far)],
  );

const bulrush = (x: number, height: number) => [
  line(`M${x} 540V${540 - height}`, MOSS.dark, 4),
  box(x - 7, 552 - height, 14, 48, AMBER.mid, 7),
];

const pond = () =>
  cover(
    ['#35506A', '#EBC08F'],
    stars(16, 150),
    crescent(450, 160, 0.8),
    [hill(296, 120, MOSS.far, 10), roundTree(400, 310, 70, MOSS.mid), hill(326, 300, MOSS.mid, 6)],
    [oval(320, 424, 262, 78, MOSS.near), oval(320, 420, 246, 66, TEAL.sky[1])],
    shape('M96 384Q116 300 100 210H130Q132 310 146 376Z', AMBER.near),
    oval(124, 190, 112, 62, MOSS.near),
    repeat(13, (twig) => {
      const x = 22 + twig * 17;
      return line(
        `M${x} 190q${twig * 2 - 12} 50 ${twig - 6} ${104 + ((twig * 37) % 54)}`,
        twig % 2 ? MOSS.near : MOSS.dark,
        9,
      );
    }),
    [oval(190, 446, 34, 9, MOSS.mid), oval(244, 464, 26, 7, MOSS.mid)],
    shape('M190 444L174 426L185 430L190 416L195 430L206 426Z', CREAM),
    ripples(396, 426, 84),
    place(
      { x: 396, y: 424 },
      shape('M-40 -26Q-16 -20 10 -24L30 -14Q30 2 0 2T-40 -26Z', SLATE.dark),
      [disc(22, -32, 12, SLATE.dark), shape('M28 -42L46 -29L31 -27Z', RUST)],
    ),
    repeat(3, (chick) => disc(334 - chick * 26, 418 - chick * 4, 7, SLATE.dark)),
    [bulrush(528, 220), bulrush(556, 260), bulrush(582, 200)],
    [flat(530, MOSS.dark), grass(50, 535, 70, MOSS.dark)],
  );

const rockingChair = () =>
  cover(
    AMBER.sky,
    place({ x: 50, y: 120, scale: 0.7 }, nightWindow({ ...SLATE, far: CREAM, dark: AMBER.dark })),
    flat(470, AMBER.near),
    glow(510, 400, 230),
    [box(498, 0, 26, 330, AMBER.dark), box(454, 320, 116, 130, AMBER.dark, 14)],
    [line('M470 448V476M554 448V476', AMBER.dark, 12), box(478, 356, 68, 58, RUST, 8)],
    shape('M490 414Q486 392 504 372Q506 390 516 384Q538 396 534 414Z', LAMPLIGHT),
    place(
      { x: 290, y: 486, turn: -5 },
      line('M-130 -34Q0 26 124 -30', GOLD, 12),
      line('M-52 -112L-72 -14M56 -112L74 -14M-62 -58H64', GOLD, 10),
      repeat(7, (spindle) => {
        const lean = spindle - 3;
        return line(`M${lean * 17} -120L${lean * 24} ${-334 + lean ** 2 * 4.4}`, LAMPLIGHT, 5);
      }),
      line('M-68 -120L-88 -250C-100 -366 100 -366 88 -250L68 -120', GOLD, 11),
      line('M-80 -196L-112 -178M80 -196L112 -178M-104 -180L-78 -118M104 -180L78 -118', GOLD, 10),
      box(-90, -126, 180, 22, '#BF7C42', 11),
    ),
    repeat(3, (curl) =>
      place(
        { x: 60 + curl * 42, y: 494 - (curl % 2) * 10, turn: curl * 50 },
        line('M-16 8C20 14 18 -16 2 -12C-8 -8 -2 2 4 -2', LAMPLIGHT, 3),
      ),
    ),
  );

export const longStoryCovers = {
  'the-slow-sleeper': sleeperWindow,
  'the-library-of-rain': rainLibrary,
  'an-almanac-of-the-pond': pond,
  'the-rocking-chair': rockingChair,
};
