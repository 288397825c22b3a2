import { AMBER, CREAM, GOLD, INDIGO, LAMPLIGHT, MOSS, PLUM, RUST, TEAL } from './palettes';
import { flat, glimmer, glow, hill, lamp, moon, stars } from './scenery';
import { box, cover, disc, faded, line, oval, place, repeat, ring, shape } from './svg';

const lantern = (x: number, y: number, scale: number) =>
  place(
    { x, y, scale },
    glow(0, -44, 100),
    glimmer(0, 16, 5, LAMPLIGHT),
    shape('M-32 0Q-50 -48 -34 -92H34Q50 -48 32 0Z', GOLD),
    shape('M-15 0Q-26 -48 -16 -92H16Q26 -48 15 0Z', LAMPLIGHT),
    oval(0, -30, 9, 17, '#FFF8E4'),
    [box(-36, -96, 72, 7, RUST, 3), box(-42, -3, 84, 10, INDIGO.dark, 4)],
  );

const lanternGlow = () =>
  cover(
    INDIGO.sky,
    stars(36, 230),
    hill(250, 40, INDIGO.mid, 20),
    flat(286, INDIGO.near),
    [lantern(350, 306, 0.35), lantern(60, 316, 0.42), lantern(540, 322, 0.45)],
    [lantern(440, 386, 0.95), lantern(216, 424, 1.55)],
  );

const OCTAVE_HAS_BLACK_KEY = [true, true, false, true, true, true, false];

const feltKeys = () =>
  cover(
    [PLUM.near, PLUM.mid],
    box(0, 292, 600, 308, PLUM.dark),
    box(0, 284, 600, 16, PLUM.near),
    place(
      { x: 130, y: 166, turn: -3 },
      box(0, 0, 180, 122, '#EAD9C0', 4),
      line('M90 4V118', '#C9B399', 2),
      repeat(4, (staff) => line(`M14 ${24 + staff * 24}h62m28 0h62`, '#B39B88', 2)),
      repeat(6, (note) =>
        place(
          { x: 24 + note * 26, y: 48 + ((note * 2) % 3) * 22 },
          oval(0, 0, 6, 4.5, PLUM.dark),
          line('M5 0V-20', PLUM.dark, 2),
        ),
      ),
    ),
    place({ x: 450, y: 284 }, lamp(GOLD)),
    box(0, 332, 600, 10, RUST),
    repeat(12, (key) => box(key * 50 + 2, 342, 46, 144, CREAM, 5)),
    repeat(12, (key) =>
      OCTAVE_HAS_BLACK_KEY[key % 7] ? box(key * 50 + 35, 340, 30, 90, PLUM.dark, 4) : [],
    ),
  );

const bowl = (x: number, y: number, scale: number) =>
  place(
    { x, y, scale },
    oval(0, 0, 76, 15, '#8E4540'),
    shape('M-100 -88C-106 -24 -64 -2 0 -2S106 -24 100 -88Z', '#C48844'),
    shape('M100 -88C106 -24 64 -2 0 -2C50 -14 72 -40 70 -88Z', '#A56C38'),
    line('M-96 -60Q0 -28 96 -60', AMBER.mid, 2.5),
    [oval(0, -88, 100, 20, LAMPLIGHT), oval(0, -87, 93, 15, AMBER.mid)],
  );

const bronzeBowls = () =>
  cover(
    [TEAL.dark, TEAL.mid],
    glow(290, 320, 200),
    repeat(5, (step) =>
      faded(0.6 - step * 0.12, ring(290, 320, 90 + step * 48, 70 + step * 44, LAMPLIGHT)),
    ),
    flat(410, TEAL.dark),
    [bowl(96, 432, 0.62), bowl(500, 436, 0.74), bowl(290, 456, 1.4)],
    [line('M400 490L520 472', GOLD, 9), line('M400 490L446 483', RUST, 17)],
  );

const frond = (x: number, length: number, fill: string) => [
  line(`M${x} 0V${length}`, fill, 2),
  repeat(Math.floor(length / 17), (step) =>
    place({ x, y: 12 + step * 17, turn: step % 2 ? 24 : -24 }, oval(0, 14, 5, 16, fill)),
  ),
];

const willowHarp = () =>
  cover(
    MOSS.sky,
    moon(330, 280, 96, '#DCE6C8'),
    hill(420, 260, MOSS.mid, 14),
    repeat(17, (step) => frond(8 + step * 37, 110 + Math.abs(step - 8) ** 2 * 4.4, MOSS.mid)),
    repeat(14, (step) => frond(step * 46, 60 + Math.abs(step - 6.5) ** 2 * 6.6, MOSS.dark)),
    hill(480, 90, MOSS.dark, 6),
    repeat(8, (string) =>
      line(
        `M${236 + string * 20} ${190 + Math.min(string, 5) * 10}V${440 - string * 24}`,
        AMBER.mid,
        2.5,
      ),
    ),
    line('M226 464L406 240', '#A56C38', 26),
    line('M214 180C270 140 296 250 354 244Q384 240 404 226', GOLD, 22),
    [
      line('M212 172Q196 320 216 466', GOLD, 18),
      disc(212, 166, 16, GOLD),
      box(180, 460, 96, 20, GOLD, 8),
    ],
  );

export const musicCovers = {
  'lantern-glow': lanternGlow,
  'felt-keys': feltKeys,
  'bronze-bowls': bronzeBowls,
  'willow-harp': willowHarp,
};
