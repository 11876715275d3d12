import {crc32, deflateSync} from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Eight bits a channel, RGB, with the default compression, filtering and no interlacing. */
const PNG_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

export const TIMBER_COLORS = {
  oak: '#CDA26C',
  walnut: '#7A5238',
  ash: '#E3CFAC',
};

/** `[left, top, width, height, color]`, back to front. */
const LOFT_RECTANGLES = [
  [0, 0, 600, 380, '#F1EADF'],
  [0, 300, 600, 80, '#C79B66'],
  [0, 292, 600, 8, '#FFFFFF'],
  [50, 44, 200, 196, '#2C3D5B'],
  ...[58, 154].flatMap(left => [
    [left, 52, 88, 86, '#BFDDF5'],
    [left, 146, 88, 86, '#FCE9BE'],
  ]),
  [36, 252, 228, 48, TIMBER_COLORS.oak],
  [44, 240, 212, 14, '#8FA58E'],
  [60, 212, 40, 30, '#FFC933'],
  [110, 322, 300, 40, '#E8D9BF'],
  [330, 36, 226, 264, TIMBER_COLORS.oak],
  ...[46, 109, 172, 235].flatMap(top =>
    [340, 448].map(left => [left, top, 98, 55, '#A67C4B']),
  ),
  ...['#2C3D5B', '#F4F6FA', '#B5533C', '#8FA58E'].flatMap((color, index) => [
    [346 + index * 14, 59 + index * 2, 12, 42 - index * 2, color],
    [486 + index * 14, 128 - index * 2, 12, 36 + index * 2, color],
    [356, 220 - index * 8, 58 - index * 4, 7, color],
  ]),
  [462, 252, 70, 38, '#E8D9BF'],
];

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, ...parts) {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([
    encodeUint32(body.length - type.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

function parseColor(color) {
  return [...Buffer.from(color.slice(1), 'hex')];
}

function createPng(width, height, getPixel) {
  // Each row starts with a filter byte, which stays zero.
  const rowLength = 1 + width * 3;
  const rows = Buffer.alloc(rowLength * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      rows.set(getPixel(x, y), y * rowLength + 1 + x * 3);
    }
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', encodeUint32(width), encodeUint32(height), PNG_FORMAT),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND'),
  ]);
}

/** Boards of one of `TIMBER_COLORS`, with grain. */
export function createTimberImage(timberName) {
  const channels = parseColor(TIMBER_COLORS[timberName]);
  return createPng(720, 300, (x, y) => {
    const boardIndex = Math.floor(y / 75);
    const grain = Math.sin(
      y * 0.9 + 5 * Math.sin(x / 110 + boardIndex * 2 + y / 45),
    );
    const brightness =
      y % 75 < 2 ? 0.7 : 0.97 + 0.045 * grain + 0.04 * Math.sin(boardIndex * 5);
    return channels.map(channel => channel * brightness);
  });
}

/** A room with a window seat and oak shelves. */
export function createLoftImage() {
  const rectangles = LOFT_RECTANGLES.map(
    ([left, top, width, height, color]) => ({
      left,
      top,
      right: left + width,
      bottom: top + height,
      channels: parseColor(color),
    }),
  );
  return createPng(
    600,
    380,
    (x, y) =>
      rectangles.findLast(
        ({left, top, right, bottom}) =>
          x >= left && x < right && y >= top && y < bottom,
      ).channels,
  );
}
