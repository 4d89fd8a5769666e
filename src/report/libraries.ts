// Both libraries are large. `require` defers their evaluation to first use and, unlike `import()`, splits no bundle.

export function loadPdfLib(): typeof import('@cantoo/pdf-lib') {
  return require('@cantoo/pdf-lib');
}

export function loadXlsx(): typeof import('xlsx') {
  return require('xlsx');
}
