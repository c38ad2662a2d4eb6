import { impactAsync, notificationAsync } from 'expo-haptics';

import { createDeviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics');

it.each([
  ['captureStart', 'light', impactAsync],
  ['captureStop', 'medium', impactAsync],
  ['success', 'success', notificationAsync],
])('plays %s as %s feedback', async (event, expectedStyle, expectedFunction) => {
  await createDeviceHaptics().playFeedback(event);

  expect(expectedFunction).toHaveBeenLastCalledWith(expectedStyle);
});
