import { useMemo, useState } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { createLabelContent, type LabelContent } from '../../domain/labels/labelContent';
import { checkScannability, type ScannabilityReport } from '../../domain/labels/scannability';
import { getPaper } from '../../domain/paper/paperCatalogue';
import { getLabelMargins } from '../../domain/paper/paperFit';
import { createPrintJob, type PrintJob } from '../../domain/paper/printJob';
import type { LabelDesign } from '../../domain/templates/labelTemplate';
import { useProfileQuery } from '../../hooks/queries/useProfileQuery';
import type { Asset } from '../../types/api';

interface PrintJobState {
  /** One per asset, including those that cannot be printed. */
  contents: LabelContent[];
  report: ScannabilityReport;
  job: PrintJob;
  selectPaper: (paperId: string) => void;
  setCopyCount: (copyCount: number) => void;
  setStartIndex: (startIndex: number) => void;
}

export function usePrintJob(assets: Asset[], design: LabelDesign): PrintJobState {
  const { settings, updateSettings } = useSettings();
  const organisation = useProfileQuery().data?.organisation;
  const [copyCount, setCopyCount] = useState(1);
  const [startIndex, setStartIndex] = useState(0);

  const paper = getPaper(settings.paperId);
  const sheetOffset = { xMm: settings.printOffsetXMm, yMm: settings.printOffsetYMm };
  const margins = useMemo(() => getLabelMargins(design, paper), [design, paper]);

  const contents = useMemo(
    () => assets.map(asset => createLabelContent(asset, organisation)),
    [assets, organisation],
  );

  const report = useMemo(() => {
    const codes = assets.map(asset => asset.code);
    return checkScannability(design, codes, margins);
  }, [assets, design, margins]);

  function selectPaper(paperId: string): void {
    if (paperId !== paper.id) {
      setStartIndex(0);
      updateSettings({ paperId });
    }
  }

  return {
    contents,
    report,
    job: createPrintJob(contents, { design, paper, margins, copyCount, startIndex, sheetOffset }),
    selectPaper,
    setCopyCount,
    setStartIndex,
  };
}
