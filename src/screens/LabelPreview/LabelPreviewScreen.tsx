import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/header/ScreenHeader';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { MAX_LABEL_COUNT } from '../../domain/paper/printJob';
import type { RootStackScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/formatNumber';
import { PrintJobForm } from './PrintJobForm';

type Props = RootStackScreenProps<'LabelPreview'>;

export function LabelPreviewScreen({ navigation, route }: Props): ReactElement {
  const { assets, templateId } = route.params;
  const subtitle = assets.length === 1 ? assets[0]?.code : formatCount(assets.length, 'asset');
  const goBack = () => navigation.goBack();

  return (
    <Screen header={<ScreenHeader title="Label Preview" subtitle={subtitle} onBack={goBack} />}>
      {assets.length > MAX_LABEL_COUNT ? (
        <StateMessage
          icon="label-multiple-outline"
          title="Too many labels"
          description={`One job holds up to ${MAX_LABEL_COUNT} labels. Select fewer assets.`}
        >
          <Button label="Change selection" onPress={goBack} />
        </StateMessage>
      ) : (
        <PrintJobForm
          assets={assets}
          templateId={templateId}
          onSelectTemplate={id => navigation.setParams({ templateId: id })}
          onCreateTemplate={() => navigation.navigate('TemplateEditor', { previewAssets: assets })}
        />
      )}
    </Screen>
  );
}
