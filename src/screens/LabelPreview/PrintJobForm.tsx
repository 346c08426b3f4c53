import { type ReactElement, useState } from 'react';

import { ScannabilityNotices } from '../../components/labels/LabelNotices';
import { Notice } from '../../components/ui/Notice';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import type { Asset } from '../../types/api';
import { ExportFooter } from './ExportFooter';
import { LabelPager } from './LabelPager';
import { LabelViewer } from './LabelViewer';
import { PaperCard } from './PaperCard';
import { PrintOffsetCard } from './PrintOffsetCard';
import { StartCellCard } from './StartCellCard';
import { TemplatePicker } from './TemplatePicker';
import { useLabelDesign } from './useLabelDesign';
import { usePrintJob } from './usePrintJob';

interface Props {
  assets: Asset[];
  templateId: string | undefined;
  onSelectTemplate: (templateId: string) => void;
  onCreateTemplate: () => void;
}

export function PrintJobForm(props: Props): ReactElement {
  const { assets, templateId, onSelectTemplate, onCreateTemplate } = props;
  const { templates, selectedTemplate, design, hasOverrides, addOverrides, clearOverrides } =
    useLabelDesign(templateId);
  const { contents, report, job, selectPaper, setCopyCount, setStartIndex } = usePrintJob(
    assets,
    design,
  );
  const [assetIndex, setAssetIndex] = useState(0);

  const content = contents[assetIndex];
  if (!content) {
    throw new RangeError(`assetIndex must be below ${contents.length}, received ${assetIndex}`);
  }

  return (
    <>
      <ScreenScrollView>
        <LabelViewer design={design} content={content} margins={job.margins}>
          {assets.length > 1 && (
            <LabelPager index={assetIndex} count={assets.length} onChange={setAssetIndex} />
          )}
        </LabelViewer>
        <ScannabilityNotices
          report={report}
          codeType={design.codeType}
          onUseQr={() => addOverrides({ codeType: 'qr' })}
        />
        {hasOverrides && (
          <Notice
            kind="info"
            message={`Adjusted for this print only. “${selectedTemplate.name}” is unchanged.`}
            action={{ label: 'Undo', onPress: clearOverrides }}
          />
        )}

        <TemplatePicker
          templates={templates}
          selectedId={selectedTemplate.id}
          content={content}
          onSelect={onSelectTemplate}
          onCreate={onCreateTemplate}
        />
        <PaperCard
          job={job}
          assetCount={assets.length}
          onSelectPaper={selectPaper}
          onChangeCopyCount={setCopyCount}
          onResize={addOverrides}
        />

        {job.paper.kind === 'sheet' && job.pageLayout && (
          <>
            <StartCellCard
              sheet={job.paper}
              startIndex={job.startIndex}
              labelCount={job.labelCount}
              onSelectCell={setStartIndex}
            />
            <PrintOffsetCard />
          </>
        )}
      </ScreenScrollView>
      <ExportFooter job={job} />
    </>
  );
}
