/** SVG path data in a 180 × 120 view box. */
type IllustrationPaths = {
  /** Outlined and tinted. */
  filled: string;
  /** Outlined only, above `filled`. */
  stroked: string;
  /** Outlined at reduced opacity. */
  faint: string;
};

function buildCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function buildRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}z`
  );
}

export const ILLUSTRATION_PATHS = {
  sunrise: {
    filled: 'M50 70a40 40 0 0 1 80 0z',
    stroked: 'M5 70h170M90 6v10M43 24l7 7M137 24l-7 7',
    faint: 'M75 80l-32 34M105 80l32 34M90 82v8M90 100v12',
  },
  allDone: {
    filled: buildCircle(90, 62, 38),
    stroked: 'M73 63l12 12 23-25M90 4v9M43 21l7 7M137 21l-7 7',
    faint: 'M26 62h13M141 62h13M43 103l7-7M137 103l-7-7M90 110v7',
  },
  search: {
    filled: buildCircle(88, 52, 34),
    stroked: 'M112 76l30 30M68 50a20 20 0 0 1 18-18',
    faint: 'M18 36h24M8 54h32M22 72h22M136 36h26M138 54h34',
  },
  calendar: {
    filled: buildRectangle(40, 18, 100, 90, 14),
    stroked: `M40 44h100M66 9v18M114 9v18${buildRectangle(81, 56, 18, 16, 5)}`,
    faint: 'M56 64h12M112 64h12M56 88h12M84 88h12M112 88h12M10 108h20M150 108h20',
  },
  chart: {
    filled:
      buildRectangle(40, 66, 24, 34, 7) +
      buildRectangle(78, 46, 24, 54, 7) +
      buildRectangle(116, 20, 24, 80, 7),
    stroked: 'M16 110h148',
    faint: 'M36 48l22-18 14 4 26-22M87 11l11 1-1 11',
  },
  checklist: {
    filled: buildRectangle(36, 12, 24, 24, 8) + buildRectangle(36, 48, 24, 24, 8),
    stroked: 'M43 24l4 4 7-8M43 60l4 4 7-8M74 24h70M74 60h54',
    faint: `${buildRectangle(36, 84, 24, 24, 8)}M74 96h62`,
  },
  bell: {
    filled: 'M62 48a28 28 0 0 1 56 0c0 30 12 42 12 42H50s12-12 12-42z',
    stroked: 'M79 100a12 12 0 0 0 22 0M90 11v9',
    faint:
      'M48 24a48 48 0 0 0-7 30M132 24a48 48 0 0 1 7 30M30 26a62 62 0 0 0-4 22M150 26a62 62 0 0 1 4 22',
  },
  habit: {
    filled: 'M90 54c0-26 16-42 44-42 0 26-16 42-44 42zM90 70c0-22-14-36-38-36 0 22 14 36 38 36z',
    stroked: 'M90 94V54l22-21M90 70L72 53M24 94h132',
    faint: [42, 66, 90, 114, 138].map((x) => buildCircle(x, 109, 4)).join(''),
  },
  trash: {
    filled: 'M58 32h64l-5 66a11 11 0 0 1-11 10H74a11 11 0 0 1-11-10z',
    stroked: 'M48 32h84M76 32V22a8 8 0 0 1 8-8h12a8 8 0 0 1 8 8v10',
    faint: 'M80 52l1 36M100 52l-1 36M18 108h32M130 108h32',
  },
  envelope: {
    filled: buildRectangle(42, 28, 96, 68, 12),
    stroked: 'M54 42l36 26 36-26',
    faint: 'M14 50h16M8 64h22M18 78h12M150 34l10-7M152 62h14M150 90l10 7',
  },
  lock: {
    filled: buildRectangle(52, 50, 76, 58, 14),
    stroked: `M68 50V34a22 22 0 0 1 44 0v16M90 80v11${buildCircle(90, 74, 6)}`,
    faint: 'M24 79h14M142 79h14M32 44l10 7M148 44l-10 7',
  },
  offline: {
    filled: 'M58 84a22 22 0 0 1-2-44 34 34 0 0 1 66-2 23 23 0 0 1 0 46z',
    stroked: 'M90 42v17M90 69v1',
    faint: 'M44 102h20M80 102h20M116 102h20',
  },
} satisfies Record<string, IllustrationPaths>;
