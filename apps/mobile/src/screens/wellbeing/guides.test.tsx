import { act, screen } from '@testing-library/react-native';

import { deviceConditions } from '@/lib/conditions/device-conditions';

import { openTab, press, renderApp, server } from '../../../test/jest/render-app';
import { sampleContent } from '../../../test/support/sample-content';

let mockKeepers = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockKeepers += 1;
      return () => void (mockKeepers -= 1);
    }, []),
}));

afterEach(() => jest.useRealTimers());

async function openItem(collection: string, fields: object) {
  server.state.content = [
    { ...sampleContent.meditation, audio_url: null, title: 'Sample', ...fields },
  ];
  await renderApp(server.addClient());
  await openTab('Wellbeing');
  await press(collection, 'radio');
  await press(/^Sample/);
}

const pass = (seconds: number) => act(async () => jest.advanceTimersByTime(seconds * 1000));

test('the Breathing Guide follows its pattern, pauses, and keeps the screen awake meanwhile', async () => {
  const breathing_pattern = { inhale: 4, hold: 2, exhale: 4, cycles: 3 };
  await openItem('Breathing', { kind: 'breathing', breathing_pattern });
  await screen.findByText('In for 4, hold for 2, out for 4');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await press('Begin');
  expect(screen.getByText('Breathe in')).toBeVisible();
  expect(mockKeepers).toBe(1);
  await pass(14.5);
  expect(screen.getByText('Hold')).toBeVisible();
  expect(screen.getByText('Cycle 2 of 3')).toBeVisible();

  await press('Pause');
  await pass(60);
  expect(mockKeepers).toBe(0);
  await press('Resume');
  await pass(1.4);
  expect(screen.getByText('Hold')).toBeVisible();
  await pass(0.2);
  expect(screen.getByText('Breathe out')).toBeVisible();

  await act(async () => deviceConditions.setState({ foreground: false }));
  await press('Resume');
  await pass(14);
  expect(screen.getByText('Well done')).toBeVisible();
  await press('Go again');
  expect(screen.getByText('Cycle 1 of 3')).toBeVisible();
  await pass(30);
});

test('an exercise shows its steps in order', async () => {
  await openItem('Exercises', { kind: 'exercise', steps: ['Sit down.', 'Unclench your jaw.'] });
  expect(await screen.findByLabelText('Steps')).toHaveTextContent('1Sit down.2Unclench your jaw.');
});

test('an exercise with a recording keeps its steps in view while it plays', async () => {
  const { audio_url } = sampleContent.meditation;
  await openItem('Exercises', { kind: 'exercise', steps: ['Sit down.'], audio_url });
  await press('Listen');
  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
  expect(screen.getByLabelText('Steps')).toBeVisible();
});
