import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { currentAccount } from '@/stores/session';

import { renderApp, server } from '../test/jest/render-app';

test('when Android rebuilds the window, the account and its audio keep running', async () => {
  await renderApp(server.addClient());
  const { signal } = currentAccount();
  screen.unmount();
  render(<App />);
  await screen.findByLabelText('Search by name or topic');
  expect(signal.aborted).toBe(false);
});
