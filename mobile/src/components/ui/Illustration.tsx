import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/constants/illustration';
import { useTheme } from '@/hooks/core/appContexts';

/** The part of the scene that each use shows. The hills continue to the left of x = 0. */
const VIEW_BOXES = {
  full: '0 0 390 520',
  banner: '-330 226 760 200',
  landscape: '0 190 390 270',
  emblem: '80 200 300 300',
};

/** The height of the `full` crop from its bottom to the treetop, over its width. Above is sky. */
export const LANDSCAPE_HEIGHT_RATIO = (520 - 232) / 390;

const FRUIT_POSITIONS = [
  [250, 314],
  [276, 276],
  [304, 256],
  [300, 306],
  [330, 284],
  [342, 318],
];

/** The tree by the stream, at dawn or under the moon. It fills its parent. */
export function Illustration({ crop }: { crop: keyof typeof VIEW_BOXES }): ReactElement {
  const colors = ILLUSTRATION_COLORS[useTheme().colorScheme];
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={VIEW_BOXES[crop]}
      preserveAspectRatio="xMaxYMax slice"
    >
      <Defs>
        <LinearGradient id={`sky${id}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.sky[0]} />
          <Stop offset="0.42" stopColor={colors.sky[1]} />
          <Stop offset="0.66" stopColor={colors.sky[2]} />
        </LinearGradient>
        <LinearGradient id={`water${id}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.water[0]} />
          <Stop offset="1" stopColor={colors.water[1]} />
        </LinearGradient>
      </Defs>
      <Rect x="-330" width="760" height="520" fill={`url(#sky${id})`} />
      <Circle cx="140" cy="322" r="74" fill={colors.sun} opacity={colors.haloOpacity} />
      <Circle cx="140" cy="322" r="42" fill={colors.sun} />
      <Path
        d="M-330 384C-200 372-90 350 0 318C50 300 95 322 140 340C200 322 270 290 390 322L430 334V520H-330Z"
        fill={colors.hills[0]}
      />
      <Path
        d="M-330 408C-180 392-70 409 0 372C60 340 110 346 150 354C220 342 300 346 390 372L430 384V520H-330Z"
        fill={colors.hills[1]}
      />
      <Path
        d="M-330 440H-60L0 420C70 396 130 404 190 412C260 388 330 390 390 404L430 414V520H-330Z"
        fill={colors.hills[2]}
      />
      <Path
        d="M136 351C104 362 168 372 150 386C128 404 48 420 70 458C82 480 70 500 40 520H226C226 490 160 470 156 446C152 420 212 402 196 381C184 366 132 363 150 353Z"
        fill={`url(#water${id})`}
      />
      <Path
        d="M280 420C289 400 288 372 286 352L266 326L270 323L288 343L290 312H296L298 346L318 324L321 328L300 356C299 380 299 402 310 420Z"
        fill={colors.trunk}
      />
      <G fill={colors.leaves[0]}>
        <Circle cx="254" cy="312" r="27" />
        <Circle cx="334" cy="311" r="28" />
        <Circle cx="294" cy="296" r="38" />
      </G>
      <G fill={colors.leaves[1]}>
        <Circle cx="266" cy="283" r="27" />
        <Circle cx="322" cy="281" r="27" />
        <Circle cx="293" cy="263" r="29" />
      </G>
      {FRUIT_POSITIONS.map(([cx, cy]) => (
        <Circle key={cx} cx={cx} cy={cy} r="3.5" fill={colors.fruit} />
      ))}
    </Svg>
  );
}
