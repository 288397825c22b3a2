import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { press, renderApp, server } from '../../../test/jest/render-app';

test('each number is one tap to call or text', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  server.stub('about', {
    contact_email: null,
    clinic_name: null,
    crisis_phone: '+1 (202) 555-0143',
  });
  await renderApp();
  await press('Help now');
  for (const label of ['Call 911', 'Call 988', 'Text 988', 'Call +1 (202) 555-0143'])
    await press(label);
  expect(dial.mock.calls.flat()).toEqual(['tel:911', 'tel:988', 'sms:988', 'tel:+12025550143']);
});

test('a device that cannot call says what to do', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app for tel:'));
  await renderApp();
  await press('Help now');
  await press('Call 911');
  await screen.findByText('This device can’t do that. Call 911 from a phone.');
});
