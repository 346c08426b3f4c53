import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { findMatchRange } from '../../domain/matchRange';

interface Props {
  text: string;
  /** Undefined when this text is not one of the matched fields. */
  term: string | undefined;
}

/** Renders inside a text component, whose font it inherits. */
export function HighlightedText({ text, term }: Props): ReactNode {
  const palette = usePalette();

  if (term === undefined) {
    return text;
  }

  // The server folds more characters than the app does; such a match marks the whole field.
  const { start, end } = findMatchRange(text, term) ?? { start: 0, end: text.length };
  return (
    <>
      {text.slice(0, start)}
      <Text testID="highlight" style={{ backgroundColor: palette.highlight, color: palette.text }}>
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </>
  );
}
