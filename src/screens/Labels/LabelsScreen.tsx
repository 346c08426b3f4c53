import type { ReactElement } from 'react';

import { HeaderButton } from '../../components/header/HeaderButton';
import { ScreenHeader } from '../../components/header/ScreenHeader';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useTemplates } from '../../context/TemplatesContext';
import type { TabScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/formatNumber';
import { TemplateList } from './TemplateList';

export function LabelsScreen({ navigation }: TabScreenProps<'Labels'>): ReactElement {
  const { templates, loadStatus, loadTemplates } = useTemplates();

  const createTemplate = () => navigation.navigate('TemplateEditor');
  const editTemplate = (templateId: string) =>
    navigation.navigate('TemplateEditor', { templateId });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Labels"
          subtitle={templates.length > 0 ? formatCount(templates.length, 'template') : 'Templates'}
          action={
            <HeaderButton
              icon="plus"
              label="New template"
              isDisabled={loadStatus !== 'loaded'}
              onPress={createTemplate}
            />
          }
        />
      }
    >
      {loadStatus === 'loaded' && <TemplateList onCreate={createTemplate} onEdit={editTemplate} />}
      {loadStatus === 'failed' && (
        <StateMessage
          icon="alert-circle-outline"
          title="Your templates could not be opened"
          description="They are still on this phone. If trying again does not help, update Tagbeam."
        >
          <Button icon="refresh" label="Retry" onPress={loadTemplates} />
        </StateMessage>
      )}
    </Screen>
  );
}
