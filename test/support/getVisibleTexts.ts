import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** The texts on screen that match `pattern`, from top to bottom. */
export function getVisibleTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(getTextContent);
}

function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}
