const PAGE_OBJECT_OFFSET = 4;

function buildPageObjects([heading = '', ...lines]: string[], pageIndex: number): string[] {
  const showText = (text: string): string => `(${text.replace(/[\\()]/g, '\\$&')}) '`;
  const content = `BT 64 780 Td 28 TL /F1 22 Tf ${showText(heading)} /F1 13 Tf T* ${lines.map(showText).join(' ')} ET`;
  return [
    `<< /Type /Page /Parent 2 0 R /Contents ${PAGE_OBJECT_OFFSET + pageIndex * 2 + 1} 0 R >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
}

/** Builds an A4 PDF. Each of `pages` is a heading followed by lines, all in Latin-1. */
export function buildPdf(pages: string[][]): Buffer {
  const pageReferences = pages.map((_, index) => `${PAGE_OBJECT_OFFSET + index * 2} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pages.flatMap(buildPageObjects),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}
