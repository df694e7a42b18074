import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

test('returns the photo as a FormData file', async () => {
  const uri = 'file:///photo.jpg';
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri, type: 'image/jpeg', fileName: 'photo.jpg' }],
  });

  expect(await photoPicker.pickPhoto()).toEqual({
    uri,
    formValue: { uri, type: 'image/jpeg', name: 'photo.jpg' },
  });
});

test('resolves to null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(photoPicker.pickPhoto()).rejects.toThrow('others');
});
