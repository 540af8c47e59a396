const JSON_FILE = { mimeType: 'application/json', UTI: 'public.json' };
const CSV_FILE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

/** What tells a system which apps can take a saved file. */
export const typeOfFile = (fileName: string) => (fileName.endsWith('.csv') ? CSV_FILE : JSON_FILE);
