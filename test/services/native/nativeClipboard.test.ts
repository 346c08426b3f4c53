import SystemClipboard from '@react-native-clipboard/clipboard';

import { nativeClipboard } from '../../../src/services/native/nativeClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

it('copies the text to the system clipboard', () => {
  nativeClipboard.copyText('SN-0042');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('SN-0042');
});
