function drawText(text, {x, y, size}) {
  return `BT /F1 ${size} Tf ${x} ${y} Td (${text.replace(/[()\\]/g, '\\$&')}) Tj ET`;
}

function drawPage(title, rows) {
  const rowCommands = rows.flatMap(([label, value], index) => {
    const y = 640 - index * 36;
    return [
      drawText(label, {x: 56, y, size: 13}),
      drawText(value, {x: 440, y, size: 13}),
      `56 ${y - 13} m 556 ${y - 13} l S`,
    ];
  });
  return [
    '0.17 0.24 0.36 rg 0 692 612 100 re f 1 g',
    drawText(title, {x: 56, y: 734, size: 22}),
    '0.12 0.17 0.31 rg 0.9 G',
    ...rowCommands,
  ].join('\n');
}

/** Builds a one-page PDF with a title and a table of `[label, value]` rows, all in ASCII. */
export function createPdf(title, rows) {
  const page = drawPage(title, rows);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${page.length} >>\nstream\n${page}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${crossReferences}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}
