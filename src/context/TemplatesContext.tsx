import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import uuid from 'react-native-uuid';

import type { StoredTemplate, TemplateValues } from '../domain/templates/labelTemplate';
import {
  createTemplateRepository,
  type TemplateList,
} from '../services/storage/templateRepository';
import { useDependencies } from './DependenciesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

type LoadStatus = 'loading' | 'loaded' | 'failed';

interface TemplatesContextValue extends TemplateList {
  loadStatus: LoadStatus;
  loadTemplates: () => void;
  /** Replaces `original`, or adds a template without it. Resolves to the template's id. */
  saveTemplate: (values: TemplateValues, original?: StoredTemplate) => Promise<string>;
  deleteTemplate: (templateId: string) => Promise<void>;
}

const TemplatesContext = createContext<TemplatesContextValue | null>(null);

export function TemplatesProvider({ children }: PropsWithChildren): ReactElement {
  const { keyValueStorage } = useDependencies();
  const { settings, updateSettings } = useSettings();
  const repository = useMemo(() => createTemplateRepository(keyValueStorage), [keyValueStorage]);
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  const [list, setList] = useState<TemplateList>({ templates: [], unreadableRecords: [] });

  const loadTemplates = useCallback(() => {
    repository
      .loadTemplates()
      .then(storedList => {
        setList(storedList);
        setLoadStatus('loaded');
      })
      .catch((error: unknown) => {
        console.error('Failed to load the label templates', error);
        setLoadStatus('failed');
      });
  }, [repository]);

  useEffect(loadTemplates, [loadTemplates]);

  const saveTemplate = useCallback(
    async (values: TemplateValues, original?: StoredTemplate) => {
      const updatedAt = new Date().toISOString();
      const { id, createdAt } = original ?? { id: uuid.v4(), createdAt: updatedAt };

      setList(await repository.saveTemplate({ ...values, id, createdAt, updatedAt }));
      return id;
    },
    [repository],
  );

  const deleteTemplate = useCallback(
    async (templateId: string) => {
      setList(await repository.deleteTemplate(templateId));

      if (templateId === settings.defaultTemplateId) {
        updateSettings({ defaultTemplateId: null });
      }
    },
    [repository, settings.defaultTemplateId, updateSettings],
  );

  const value = useMemo(
    () => ({ ...list, loadStatus, loadTemplates, saveTemplate, deleteTemplate }),
    [list, loadStatus, loadTemplates, saveTemplate, deleteTemplate],
  );

  return <TemplatesContext value={value}>{children}</TemplatesContext>;
}

export function useTemplates(): TemplatesContextValue {
  return useRequiredContext(TemplatesContext, 'TemplatesProvider');
}
