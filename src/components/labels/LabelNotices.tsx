import type { ReactElement } from 'react';

import type { LabelLayout } from '../../domain/labels/labelLayout';
import type { ScannabilityReport } from '../../domain/labels/scannability';
import type { CodeType } from '../../domain/templates/labelTemplate';
import { Notice } from '../ui/Notice';
import { describeDensity, describeRefusals, describeTextFit } from './labelMessages';

interface ScannabilityProps {
  report: ScannabilityReport;
  codeType: CodeType;
  onUseQr: () => void;
}

export function ScannabilityNotices({
  report,
  codeType,
  onUseQr,
}: ScannabilityProps): ReactElement {
  const refusalMessage = describeRefusals(report);
  const densityMessage = describeDensity(report, codeType);
  const action = codeType === 'qr' ? undefined : { label: 'Use QR', onPress: onUseQr };

  return (
    <>
      {refusalMessage !== null && <Notice kind="error" message={refusalMessage} action={action} />}
      {densityMessage !== null && (
        <Notice kind="warning" message={densityMessage} action={action} />
      )}
    </>
  );
}

export function TextFitNotice({ layout }: { layout: LabelLayout }): ReactElement | null {
  const message = describeTextFit(layout);

  return message === null ? null : <Notice kind="info" message={message} />;
}
