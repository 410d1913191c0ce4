import { Linking } from 'react-native';
import { phone } from '@/services/phone';

test('ringing hands the number to the telephone', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await phone.dial('+442079460958');
  expect(openURL).toHaveBeenCalledWith('tel:+442079460958');
});
