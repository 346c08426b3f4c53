import { type ReactElement, useMemo } from 'react';

import type { LabelContent } from '../../domain/labels/labelContent';
import { createSampleLayout } from '../../domain/labels/labelLayout';
import type { LabelDesign } from '../../domain/templates/labelTemplate';
import { LabelImage } from './LabelImage';

interface Props {
  design: LabelDesign;
  content: LabelContent;
  maxHeight: number;
}

export function TemplateThumbnail({ design, content, maxHeight }: Props): ReactElement {
  const layout = useMemo(() => createSampleLayout(design, content), [design, content]);

  return <LabelImage layout={layout} maxHeight={maxHeight} />;
}
