import { CREAM, GOLD, INDIGO, LAMPLIGHT, MOSS, PLUM, SAGE, SLATE, TEAL } from './palettes';
import {
  below,
  cloud,
  cottage,
  flat,
  glow,
  gust,
  hill,
  leaf,
  moon,
  pine,
  rain,
  ripples,
  roundTree,
  snow,
  stars,
} from './scenery';
import { box, cover, disc, faded, line, oval, place, repeat, shape } from './svg';

const drop = (x: number, y: number, scale = 1) =>
  place(
    { x, y, scale },
    shape('M0 -16C5 -6 9 -2 9 4A9 9 0 0 1 -9 4C-9 -2 -5 -6 0 -16Z', '#DCEFF0'),
  );

const gardenRain = () =>
  cover(
    MOSS.sky,
    hill(350, 60, MOSS.far),
    flat(400, MOSS.near),
    oval(310, 452, 215, 44, '#6F9F98'),
    ripples(286, 450, 96),
    ripples(430, 456, 48),
    place({ x: -30, y: 420, scale: 2.2, turn: -32 }, leaf(MOSS.dark, MOSS.near)),
    place({ x: 640, y: 400, scale: 2.3, turn: 212 }, leaf(MOSS.dark, MOSS.near)),
    place({ x: 640, y: 170, scale: 2.5, turn: 162 }, leaf(MOSS.near, MOSS.far)),
    place({ x: -20, y: 160, scale: 3.2, turn: 17 }, leaf('#79B08A', MOSS.mid)),
    [drop(286, 286, 1.3), drop(286, 372), drop(404, 280)],
    rain(90),
  );

const tentRain = () =>
  cover(
    TEAL.sky,
    hill(350, 200, TEAL.far),
    [pine(150, 400, 170, TEAL.mid), pine(470, 400, 200, TEAL.mid)],
    hill(430, 0, TEAL.near, 8),
    glow(290, 380, 200),
    shape('M250 240L400 256L492 446L372 460Z', GOLD),
    shape('M250 240L372 460H128Z', LAMPLIGHT),
    shape('M250 296Q262 400 304 460H196Q238 400 250 296Z', '#B8683C'),
    line('M250 228V242M250 240L84 462M400 256L540 446', TEAL.dark, 3),
    below('M0 462Q300 452 600 446', TEAL.dark),
    [pine(44, 480, 280, TEAL.dark), pine(572, 470, 250, TEAL.dark)],
    rain(120),
  );

const roofRain = () =>
  cover(
    SLATE.sky,
    [cloud(130, 190, 1.3, SLATE.far), cloud(520, 160, 1, SLATE.far)],
    hill(440, 100, SLATE.mid),
    [box(104, 176, 50, 80, SLATE.near), box(96, 168, 66, 16, SLATE.dark, 3)],
    box(0, 440, 490, 160, SLATE.dark),
    shape('M0 232H410L520 440H0Z', '#6B4A58'),
    repeat(5, (row) =>
      line(
        `M${row % 2 ? -21 : 0} ${252 + row * 38}${'q21 24 42 0'.repeat(10 + Math.ceil(row / 2))}`,
        '#523947',
        4,
      ),
    ),
    glow(274, 336, 140),
    shape('M196 280H314L360 392H226Z', LAMPLIGHT),
    line('M196 280H314L360 392H226ZM255 280L293 392M211 336H337', SLATE.dark, 8),
    line('M0 444H528', '#9DB0C6', 16),
    line('M476 450V600', '#9DB0C6', 12),
    [drop(538, 476, 0.9), drop(538, 530, 0.7)],
    rain(130),
  );

const farThunder = () =>
  cover(
    PLUM.sky,
    faded(0.35, shape('M220 300H500L456 420H168Z', PLUM.mid)),
    repeat(14, (step) =>
      faded(0.5, line(`M${230 + step * 20} 304l-42 ${84 + (step % 3) * 12}`, PLUM.near, 3)),
    ),
    glow(370, 220, 150),
    [cloud(392, 250, 1.45, '#F0C79C'), cloud(270, 286, 1.3, PLUM.far)],
    [cloud(420, 300, 1.6, PLUM.mid), cloud(310, 316, 1.5, PLUM.near)],
    hill(410, 0, PLUM.mid, 5),
    hill(446, 240, PLUM.near, 8),
    [roundTree(96, 480, 130, PLUM.dark), hill(486, 60, PLUM.dark, 8)],
    rain(30),
  );

const bentTree = (x: number, y: number, scale: number, fill: string, light: string) =>
  place(
    { x, y, scale },
    shape('M-10 0Q-8 -90 26 -170L34 -166Q8 -90 10 0Z', fill),
    place(
      { x: 36, y: -196, turn: 22 },
      oval(0, 0, 52, 82, fill),
      disc(-30, 44, 38, fill),
      disc(32, 40, 38, fill),
    ),
    line('M14 -200q10 -24 34 -36M34 -160q14 -20 34 -26M-10 -156q6 -14 18 -22', light, 5),
  );

const treetopWind = () =>
  cover(
    ['#2A4658', '#A3BFA4'],
    stars(24),
    moon(500, 170, 28),
    hill(430, 320, MOSS.far),
    bentTree(340, 490, 1, MOSS.mid, MOSS.far),
    bentTree(50, 490, 0.95, MOSS.mid, MOSS.far),
    bentTree(170, 520, 1.4, MOSS.near, MOSS.far),
    hill(496, 100, MOSS.dark, 14),
    [gust(280, 190, 0.9), gust(410, 370, 0.95)],
    repeat(6, (step) =>
      place(
        { x: 350 + step * 40, y: 236 + ((step * 37) % 70), scale: 0.22, turn: step * 50 },
        leaf(SAGE, SAGE),
      ),
    ),
  );

const winterWind = () =>
  cover(
    [INDIGO.sky[0], '#7F93BE'],
    hill(360, 380, '#8FA2C8'),
    hill(420, 120, '#AEBDDA', 16),
    glow(340, 400, 130),
    faded(0.45, line('M384 262c20 -30 60 -6 90 -24s50 -6 76 -14', CREAM, 12)),
    place({ x: 340, y: 436, scale: 1.55 }, cottage(SLATE.near, '#EEF2F9')),
    [pine(130, 450, 120, SLATE.near), pine(82, 460, 84, SLATE.near)],
    hill(456, 330, '#CDD8EC', 16),
    [gust(50, 220, 1.15), gust(200, 170, 0.7)],
    snow(90),
  );

export const weatherCovers = {
  'garden-rain': gardenRain,
  'tent-rain': tentRain,
  'roof-rain': roofRain,
  'far-thunder': farThunder,
  'treetop-wind': treetopWind,
  'winter-wind': winterWind,
};
