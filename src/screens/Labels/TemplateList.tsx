import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useSampleContent } from '../../components/labels/useSampleContent';
import { BottomSpacer } from '../../components/ui/BottomSpacer';
import { Notice } from '../../components/ui/Notice';
import { useSettings } from '../../context/SettingsContext';
import { useTemplates } from '../../context/TemplatesContext';
import type { StoredTemplate } from '../../domain/templates/labelTemplate';
import { contentColumn, spacing } from '../../theme/metrics';
import { formatCount } from '../../utils/formatNumber';
import { EmptyTemplates } from './EmptyTemplates';
import { TemplateCard } from './TemplateCard';
import { TemplateMenu } from './TemplateMenu';

interface Props {
  onCreate: () => void;
  onEdit: (templateId: string) => void;
}

export function TemplateList({ onCreate, onEdit }: Props): ReactElement {
  const { templates, unreadableRecords } = useTemplates();
  const { defaultTemplateId } = useSettings().settings;
  const content = useSampleContent();
  const [menuTemplate, setMenuTemplate] = useState<StoredTemplate | null>(null);

  const unreadableNotice = (
    <Notice
      kind="warning"
      message={`${formatCount(unreadableRecords.length, 'saved template')} could not be read.`}
    />
  );

  return (
    <>
      <FlatList
        data={templates}
        keyExtractor={template => template.id}
        renderItem={({ item: template }) => (
          <TemplateCard
            template={template}
            content={content}
            isDefault={template.id === defaultTemplateId}
            onPress={() => onEdit(template.id)}
            onOpenMenu={() => setMenuTemplate(template)}
          />
        )}
        ListHeaderComponent={unreadableRecords.length > 0 ? unreadableNotice : null}
        ListEmptyComponent={<EmptyTemplates content={content} onCreate={onCreate} />}
        ListFooterComponent={BottomSpacer}
        contentContainerStyle={styles.content}
      />
      {menuTemplate && (
        <TemplateMenu
          template={menuTemplate}
          onEdit={() => onEdit(menuTemplate.id)}
          onClosed={() => setMenuTemplate(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
