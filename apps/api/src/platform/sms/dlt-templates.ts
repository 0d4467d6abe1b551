import { LANGUAGES } from '@rural-cargo/shared';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { OperatorError } from '../errors';
import { fillIn, signed, SMS_TEXTS, templateName } from './templates';

interface DltTemplate {
  template: string;
  text: string;
}

/** The texts as a carrier's DLT portal takes them. */
export function dltTemplates(): DltTemplate[] {
  return Object.entries(SMS_TEXTS).flatMap(([kind, texts]) =>
    LANGUAGES.map((language) => ({
      template: templateName(kind, language),
      text: signed(fillIn(texts[language], '{#var#}')),
    })),
  );
}

function readText(path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    throw new OperatorError(`DLT_TEMPLATES_FILE cannot be read: ${(error as Error).message}`);
  }
}

/** Reads the `sms-templates` list once the operator has filled in its `dlt_id` column. */
export function readDltIds(path: string): Map<string, string> {
  const { data } = Papa.parse<{ template?: string; dlt_id?: string }>(readText(path), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (value) => value.trim(),
  });
  const ids = new Map(data.map((row) => [row.template ?? '', row.dlt_id ?? '']));
  const lacking = dltTemplates()
    .map(({ template }) => template)
    .filter((template) => !/^\d+$/.test(ids.get(template) ?? ''));
  if (lacking.length === 0) return ids;
  throw new OperatorError(
    `${path} has no dlt_id of digits for: ${lacking.join(', ')}.\n` +
      'In a spreadsheet, format that column as text, or it rounds the ids.',
  );
}
