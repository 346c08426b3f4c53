import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './clock';

const ROW_HEIGHT = 100;
const RENDER_BATCH_COUNT = 8;
const VIEWPORT = { width: 390, height: 700 };

/** Reports the layout that a device would measure, then scrolls the asset list to a row. */
export async function scrollListTo({ rowIndex, rowCount }: { rowIndex: number; rowCount: number }) {
  const list = screen.getByTestId('asset-list');
  const contentSize = { width: VIEWPORT.width, height: rowCount * ROW_HEIGHT };

  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  screen.getAllByText(/^AST-/).forEach((row, index) => {
    const layout = { x: 0, y: index * ROW_HEIGHT, width: VIEWPORT.width, height: ROW_HEIGHT };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  });

  // The list renders one batch of rows per timer, and checks for its end only on a scroll event.
  const contentOffset = { x: 0, y: rowIndex * ROW_HEIGHT };
  for (let batchIndex = 0; batchIndex < RENDER_BATCH_COUNT; batchIndex += 1) {
    fireEvent.scroll(list, {
      nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT },
    });
    await flushUpdates();
  }
}
