import Clipboard from '@react-native-clipboard/clipboard';
import { copyText } from '@services/admin/clipboard';

test('copied text goes to the phone’s clipboard', async () => {
  await copyText('ravi.k4mp@staff.invalid');
  expect(Clipboard.setString).toHaveBeenCalledWith('ravi.k4mp@staff.invalid');
});
