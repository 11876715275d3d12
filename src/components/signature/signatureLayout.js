import {PHOTO_SIZES, getLinkLabel} from '@firmpost/common/signatureHtml';

export const CANVAS_WIDTH = 320;
export const LINE_HEIGHT = 19;

// SVG text does not wrap, so lines are broken by an estimate of their width.
const AVERAGE_CHARACTER_WIDTH_EM = 0.56;
const FONT_SIZES = {name: 15, detail: 13, link: 13};

function wrapText(text, role, width) {
  const fontSize = FONT_SIZES[role];
  const maxLength = Math.floor(width / (fontSize * AVERAGE_CHARACTER_WIDTH_EM));
  const lines =
    text.match(
      new RegExp(`\\S.{0,${maxLength - 1}}(?=\\s|$)|\\S{${maxLength}}`, 'gu'),
    ) ?? [];
  return lines.map(line => ({text: line, role, fontSize}));
}

/** Drops a separator that would start or end a line. */
function wrapLinks(links, width) {
  const text = links.filter(Boolean).map(getLinkLabel).join(' · ');
  return wrapText(text, 'link', width).map(line => ({
    ...line,
    text: line.text.replace(/^· | ·$/g, ''),
  }));
}

function layOutText({name, title, phone, links}, width) {
  const lines = [
    ...wrapText(name, 'name', width),
    ...wrapText(title, 'detail', width),
    ...wrapText(phone, 'detail', width),
    ...wrapLinks(links, width),
  ];
  return {lines, textHeight: lines.length * LINE_HEIGHT};
}

const LAYOUTS = {
  classic(signature, size) {
    const ruleX = size && size + 12;
    const {lines, textHeight} = layOutText(
      signature,
      CANVAS_WIDTH - ruleX - 14,
    );
    const height = Math.max(textHeight, size);
    return {
      height,
      text: {lines, x: ruleX + 14, y: (height - textHeight) / 2},
      photo: {x: 0, y: (height - size) / 2, size},
      decoration: {color: 'accent', x: ruleX, y: 0, width: 2, height},
    };
  },
  centered(signature, size) {
    const textY = size && size + 8;
    const {lines, textHeight} = layOutText(signature, CANVAS_WIDTH - 24);
    const height = textY + textHeight + 12;
    return {
      height,
      text: {lines, x: CANVAS_WIDTH / 2, y: textY, anchor: 'middle'},
      photo: {x: (CANVAS_WIDTH - size) / 2, y: 0, size},
      decoration: {
        color: 'accent',
        x: 50,
        y: height - 2,
        width: CANVAS_WIDTH - 100,
        height: 2,
      },
    };
  },
  banner(signature, size) {
    const {lines, textHeight} = layOutText(signature, CANVAS_WIDTH - size - 40);
    const height = Math.max(textHeight, size) + 32;
    return {
      height,
      text: {lines, x: 16, y: (height - textHeight) / 2},
      photo: {x: CANVAS_WIDTH - size - 16, y: (height - size) / 2, size},
      decoration: {
        color: 'brand',
        x: 0,
        y: 0,
        width: CANVAS_WIDTH,
        height,
        rx: 12,
      },
    };
  },
  minimal(signature, size) {
    const textX = size && size + 10;
    const {lines, textHeight} = layOutText(signature, CANVAS_WIDTH - textX);
    return {
      height: Math.max(textHeight, size) + 11,
      text: {lines, x: textX, y: 11},
      photo: {x: 0, y: 11, size},
      decoration: {
        color: 'borderStrong',
        x: 0,
        y: 0,
        width: CANVAS_WIDTH,
        height: 1,
      },
    };
  },
};

/** Returns the positions of a signature's text, photo and rule or banner on the canvas. */
export function layOutSignature(signature) {
  const photoSize = signature.photoUrl ? PHOTO_SIZES[signature.layout] : 0;
  return LAYOUTS[signature.layout](signature, photoSize);
}
