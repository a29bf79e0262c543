export const FILE_TYPES = {
  // Excel reads a CSV file as UTF-8 only when it starts with a BOM.
  csv: {
    mimeType: 'text/csv',
    uniformTypeId: 'public.comma-separated-values-text',
    prefix: '\ufeff',
  },
  json: { mimeType: 'application/json', uniformTypeId: 'public.json', prefix: '' },
}

export type TextFile = { name: string; type: keyof typeof FILE_TYPES; text: string }
