import Joi from 'joi';

import type { StoredTemplate } from '../../domain/templates/labelTemplate';
import { storedTemplateSchema } from '../../domain/templates/templateSchema';
import type { KeyValueStorage } from '../device/KeyValueStorage';

const STORAGE_KEY = 'tagbeam.templates';
const FORMAT_VERSION = 1;

export interface TemplateList {
  templates: StoredTemplate[];
  /** Records that failed validation. Every write stores them again, unchanged. */
  unreadableRecords: unknown[];
}

/** Each method resolves to the list that storage then holds. */
interface TemplateRepository {
  loadTemplates: () => Promise<TemplateList>;
  saveTemplate: (template: StoredTemplate) => Promise<TemplateList>;
  deleteTemplate: (templateId: string) => Promise<TemplateList>;
}

const storedValueSchema = Joi.object<{ version: number; records: unknown[] }>({
  version: Joi.valid(FORMAT_VERSION).required(),
  records: Joi.array().required(),
});

/** Throws for another format version, so that this release cannot overwrite a later one's data. */
function parseRecords(json: string): unknown[] {
  try {
    return Joi.attempt(JSON.parse(json), storedValueSchema).records;
  } catch (error) {
    if (error instanceof SyntaxError) {
      // Malformed JSON becomes one unreadable record: it is preserved and does not block saving.
      return [json];
    }
    throw error;
  }
}

async function readList(storage: KeyValueStorage): Promise<TemplateList> {
  const json = await storage.getItem(STORAGE_KEY);
  const list: TemplateList = { templates: [], unreadableRecords: [] };

  for (const record of json === null ? [] : parseRecords(json)) {
    const result = storedTemplateSchema.validate(record);
    if (result.error) {
      list.unreadableRecords.push(record);
    } else {
      list.templates.push(result.value);
    }
  }

  return list;
}

function upsertTemplate(templates: StoredTemplate[], template: StoredTemplate): StoredTemplate[] {
  if (!templates.some(({ id }) => id === template.id)) {
    return [template, ...templates];
  }
  return templates.map(current => (current.id === template.id ? template : current));
}

export function createTemplateRepository(storage: KeyValueStorage): TemplateRepository {
  let previousUpdate: Promise<unknown> = Promise.resolve();

  // Updates run one at a time, because each reads the whole list and writes it back.
  function updateList(transform: (templates: StoredTemplate[]) => StoredTemplate[]) {
    const update = Promise.allSettled([previousUpdate]).then(async () => {
      const list = await readList(storage);
      const templates = transform(list.templates);
      const records = [...templates, ...list.unreadableRecords];

      await storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, records }));
      return { ...list, templates };
    });

    previousUpdate = update;
    return update;
  }

  return {
    loadTemplates: () => readList(storage),
    saveTemplate: template => updateList(templates => upsertTemplate(templates, template)),
    deleteTemplate: templateId =>
      updateList(templates => templates.filter(({ id }) => id !== templateId)),
  };
}
