import { encode } from 'jpeg-js';

import type { Size } from '@streamside/domain/photos/cropGeometry';

type Color = [red: number, green: number, blue: number];

interface Scene {
  skyTop: Color;
  horizon: Color;
  sun: Color;
  /** The nearest hill; farther ones fade into the horizon. */
  land: Color;
  /** From 0 at the left edge to 1 at the right. It also shapes the hills. */
  sunX: number;
}

const SCENES = {
  dawn: {
    skyTop: [186, 190, 232],
    horizon: [255, 214, 176],
    sun: [255, 248, 226],
    land: [62, 84, 66],
    sunX: 0.38,
  },
  noon: {
    skyTop: [104, 168, 222],
    horizon: [216, 236, 240],
    sun: [255, 255, 246],
    land: [52, 104, 64],
    sunX: 0.72,
  },
  dusk: {
    skyTop: [70, 62, 128],
    horizon: [246, 152, 122],
    sun: [255, 224, 168],
    land: [40, 30, 58],
    sunX: 0.56,
  },
  night: {
    skyTop: [14, 18, 48],
    horizon: [72, 84, 138],
    sun: [236, 238, 250],
    land: [12, 16, 30],
    sunX: 0.24,
  },
} satisfies Record<string, Scene>;
export type SceneName = keyof typeof SCENES;

const HILL_COUNT = 4;
const SUN_Y = 0.4;
const SUN_RADIUS = 0.07;
const SHORE_Y = 0.7;

function mixColors(from: Color, to: Color, amount: number): Color {
  const weight = Math.min(1, Math.max(0, amount));
  const mix = (channel: 0 | 1 | 2): number =>
    from[channel] + (to[channel] - from[channel]) * weight;
  return [mix(0), mix(1), mix(2)];
}

function getRidgeY(scene: Scene, hillIndex: number, x: number): number {
  const phase = scene.sunX * 9 + hillIndex * 2.3;
  const waves = Math.sin(x * (4 + hillIndex) + phase) + 0.35 * Math.sin(x * 13 + phase * 3);
  return 0.47 + hillIndex * 0.058 + 0.032 * waves;
}

/** `x` and `y` are fractions of the picture's height. */
function getColorAboveWater(scene: Scene, sunX: number, x: number, y: number): Color {
  for (let hillIndex = HILL_COUNT - 1; hillIndex >= 0; hillIndex--) {
    if (y > getRidgeY(scene, hillIndex, x)) {
      return mixColors(scene.horizon, scene.land, (hillIndex + 1) / HILL_COUNT);
    }
  }
  const sunDistance = Math.hypot(x - sunX, y - SUN_Y) / SUN_RADIUS;
  const sky = mixColors(scene.skyTop, scene.horizon, y / 0.48);
  return mixColors(sky, scene.sun, sunDistance < 1 ? 1 : 0.6 / sunDistance ** 1.5);
}

function getColor(scene: Scene, sunX: number, x: number, y: number): Color {
  if (y < SHORE_Y) return getColorAboveWater(scene, sunX, x, y);
  const depth = y - SHORE_Y;
  const ripple = 0.07 * depth * Math.sin(y * 240);
  const reflection = getColorAboveWater(scene, sunX, x + ripple, SHORE_Y - depth * 1.7);
  return mixColors(reflection, scene.skyTop, 0.25);
}

/** A JPEG of hills above a lake. */
export function drawLandscape(sceneName: SceneName, { width, height }: Size): Buffer {
  const scene = SCENES[sceneName];
  const sunX = (scene.sunX * width) / height;
  const data = Buffer.alloc(width * height * 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      data.set(getColor(scene, sunX, column / height, row / height), (row * width + column) * 4);
    }
  }
  return encode({ width, height, data }, 85).data;
}
