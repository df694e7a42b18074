import { Share } from 'react-native';
import { shareSheet } from './shareSheet';

test('shares the text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('Join me on Sawa');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Join me on Sawa' });
});
