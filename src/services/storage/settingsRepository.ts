import Joi from 'joi';

import { SEARCH_FIELDS } from '../../constants/searchFields';
import type { Settings } from '../../types/settings';
import type { KeyValueStorage } from '../device/KeyValueStorage';

const STORAGE_KEY = 'tagbeam.settings';
const FORMAT_VERSION = 1;

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  lastFieldFilter: 'all',
  defaultTemplateId: null,
  serverUrl: null,
  paperId: null,
  printOffsetXMm: 0,
  printOffsetYMm: 0,
};

/** A missing or invalid setting takes its default, and the other settings are unaffected. */
function addDefault(schema: Joi.Schema, key: keyof Settings): Joi.Schema {
  return schema.default(DEFAULT_SETTINGS[key]).failover(DEFAULT_SETTINGS[key]);
}

const settingsSchema = Joi.object<Settings>({
  theme: addDefault(Joi.valid('system', 'light', 'dark'), 'theme'),
  lastFieldFilter: addDefault(Joi.valid(...SEARCH_FIELDS), 'lastFieldFilter'),
  defaultTemplateId: addDefault(Joi.string().allow(null), 'defaultTemplateId'),
  serverUrl: addDefault(Joi.string().allow(null), 'serverUrl'),
  paperId: addDefault(Joi.string().allow(null), 'paperId'),
  printOffsetXMm: addDefault(Joi.number(), 'printOffsetXMm'),
  printOffsetYMm: addDefault(Joi.number(), 'printOffsetYMm'),
});

export async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    if (json === null) {
      return DEFAULT_SETTINGS;
    }
    return Joi.attempt(JSON.parse(json), settingsSchema, { stripUnknown: true });
  } catch (error) {
    console.error(`Failed to read ${STORAGE_KEY}; using the default settings`, error);
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, ...settings }));
}
