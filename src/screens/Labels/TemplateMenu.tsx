import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Divider } from '../../components/ui/Divider';
import { Sheet } from '../../components/ui/Sheet';
import type { StoredTemplate } from '../../domain/templates/labelTemplate';
import { spacing } from '../../theme/metrics';
import { MenuItem } from './MenuItem';
import { useTemplateActions } from './useTemplateActions';

type MenuChoice = 'edit' | 'duplicate' | 'toggleDefault' | 'delete' | 'dismiss';

interface Props {
  template: StoredTemplate;
  onEdit: () => void;
  /** Called once the menu, and any dialog that it opened, has closed. */
  onClosed: () => void;
}

/** Opens on mount. */
export function TemplateMenu({ template, onEdit, onClosed }: Props): ReactElement {
  const actions = useTemplateActions(template);
  const [choice, setChoice] = useState<MenuChoice | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function applyChoice(): void {
    if (choice === 'delete') {
      setIsConfirmingDelete(true);
      return;
    }

    if (choice === 'edit') {
      onEdit();
    } else if (choice === 'duplicate') {
      void actions.duplicateTemplate();
    } else if (choice === 'toggleDefault') {
      actions.toggleDefault();
    }
    onClosed();
  }

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    void actions.removeTemplate();
  }

  return (
    <>
      <Sheet
        title={template.name}
        isVisible={choice === null}
        onRequestClose={() => setChoice('dismiss')}
        onClosed={applyChoice}
      >
        <Card style={styles.menu}>
          <MenuItem icon="pencil-outline" label="Edit" onPress={() => setChoice('edit')} />
          <Divider />
          <MenuItem icon="content-copy" label="Duplicate" onPress={() => setChoice('duplicate')} />
          <Divider />
          <MenuItem
            icon={actions.isDefault ? 'star-off-outline' : 'star-outline'}
            label={actions.isDefault ? 'Use Basic as default' : 'Set as default'}
            onPress={() => setChoice('toggleDefault')}
          />
          <Divider />
          <MenuItem
            isDestructive
            icon="trash-can-outline"
            label="Delete"
            onPress={() => setChoice('delete')}
          />
        </Card>
      </Sheet>

      <ConfirmDialog
        icon="trash-can-outline"
        title={`Delete “${template.name}”?`}
        message={`${actions.isDefault ? 'Basic becomes your default. ' : ''}This cannot be undone.`}
        confirmLabel="Delete template"
        cancelLabel="Cancel"
        isVisible={isConfirmingDelete}
        onConfirm={confirmDelete}
        onRequestClose={() => setIsConfirmingDelete(false)}
        onClosed={onClosed}
      />
    </>
  );
}

const styles = StyleSheet.create({
  menu: { paddingVertical: spacing.xs },
});
