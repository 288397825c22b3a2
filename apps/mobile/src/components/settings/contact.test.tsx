import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { press, renderApp, server } from '../../../test/jest/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('the contact row copies the address, says so, and then offers to copy again', async () => {
  const address = 'help@clinic.example';
  server.stub('about', { contact_email: address, clinic_name: null, crisis_phone: null });
  await renderApp(server.addClient());
  await press('Settings');
  await press(/Contact us/);
  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith(address, expect.anything());
  await screen.findByText('Copy');
});
