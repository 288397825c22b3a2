import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { IdleDimmer } from '@/components/sleep/IdleDimmer';
import { Scrubber } from '@/components/sleep/Scrubber';
import { signOut } from '@/stores/session-lifecycle';

import { phone as device } from '../../../test/jest/phone';
import { openTab, press, renderApp, server, setOnline } from '../../../test/jest/render-app';
import { phone } from '../../../test/support/fake-expo-audio';
import { mediaFiles } from '../../../test/support/memory-media-files';
import { sampleContent } from '../../../test/support/sample-content';

const { story, rain, surf } = sampleContent;
const card = ({ title }) => new RegExp(`^${title}`);

beforeEach(() => phone.reset({ os: Platform.OS }));

/** An element gets a new props object whenever its parent draws it again. */
const drawnProps = () =>
  new Map(screen.UNSAFE_root.findAll(() => true).map((node) => [node, node.props]));

async function openWellbeing(client = server.addClient()) {
  await renderApp(client);
  await openTab('Wellbeing');
}

test('a card starts its audio in the background mode, and a tick redraws only the scrubber', async () => {
  await openWellbeing();
  expect(await screen.findByText('Loops · Rain')).toBeOnTheScreen();
  await press(card(story));
  await waitFor(() => expect(phone.audible()).toHaveLength(1));
  expect(phone.mode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMixPersistent',
  });
  expect(screen.getByText('Story · synthetic voice')).toBeOnTheScreen();

  await act(async () => phone.players[0].advance(1));
  const before = drawnProps();
  await act(async () => phone.players[0].advance(1));
  const redrawn = [...drawnProps()].filter(([node, props]) => before.get(node) !== props);
  expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: '0:02 of 1:00:00' });
  const inScrubber = new Set(screen.UNSAFE_getByType(Scrubber).findAll(() => true));
  expect(redrawn.length).toBeGreaterThan(0);
  expect(redrawn.filter(([node]) => !inScrubber.has(node)).map(([node]) => node.type)).toEqual([]);
});

test('a drag seeks when it is let go, and a screen reader’s step seeks at once', async () => {
  await openWellbeing();
  await press(card(story));
  await waitFor(() => expect(phone.audible()).toHaveLength(1));
  const slider = screen.getByRole('adjustable', { name: 'Position' });
  const track = slider.findByType('RNCSlider');
  const send = (event: string, value: number) =>
    act(async () => fireEvent(track, `RNCSlider${event}`, { nativeEvent: { value } }));
  const swipe = (actionName: string) =>
    act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));

  await send('SlidingStart', 0);
  await send('ValueChange', 100);
  expect(phone.players[0].position).toBe(0);
  await send('SlidingComplete', 120);
  expect(phone.players[0].position).toBe(120);
  await send('ValueChange', 150);
  expect(phone.players[0].position).toBe(150);
  await swipe('increment');
  expect(phone.players[0].position).toBe(165);
  await swipe('decrement');
  expect(phone.players[0].position).toBe(150);
});

test('favourites and the catalog survive an offline restart, and uncached audio says so', async () => {
  await openWellbeing();
  await press(card(rain));
  await press('Add to favourites');
  await waitFor(() => expect(mediaFiles.files.size).toBe(1));
  await setOnline(false);
  await renderApp();
  await openTab('Wellbeing');

  const stories = within(await screen.findByLabelText('Bedtime stories'));
  expect(stories.getByText('Available when online')).toBeOnTheScreen();
  expect(phone.players).toEqual([]);
  await press('See all: Favourites');
  await press('Loops · Rain');
  await waitFor(() => expect(phone.audible()).toHaveLength(1));
});

test('after a restart the last mix waits in the mini player, and one tap plays it offline', async () => {
  await openWellbeing();
  await press(card(rain));
  await press(/Add a sound/);
  await press(card(surf), 'checkbox');
  await waitFor(() => expect(mediaFiles.files.size).toBe(2));
  await setOnline(false);
  await renderApp();

  expect(await screen.findByText(`${rain.title} + ${surf.title}`)).toBeOnTheScreen();
  await press('Play');
  await waitFor(() => expect(phone.audible()).toHaveLength(2));
});

test('what the first release stored opens whole: its background sound, place and download', async () => {
  await openWellbeing();
  await screen.findByText(story.title);
  const run = await device.sql;
  const store = (key, value) =>
    run('insert or replace into stored_values values (?, ?)', [key, JSON.stringify(value)]);
  await store('listening', {
    version: 1,
    timerMinutes: 30,
    backgroundId: rain.id,
    backgroundLevel: 0.8,
    favouriteIds: [],
    recent: [{ id: story.id, position: 120 }],
  });
  const file = { name: '1.m4a', bytes: 1, pinned: true, usedAt: 1 };
  await store('downloads', { version: 1, kept: { [story.audio_url]: file } });
  mediaFiles.files.set(file.name, story.audio_url);
  await renderApp();

  await press(/10 min left/);
  expect(await screen.findByRole('button', { name: 'Remove download' })).toBeOnTheScreen();
  expect(await screen.findByLabelText(`${rain.title} volume`)).toHaveAccessibilityValue({
    text: '80%',
  });
});

test('a download can be removed while the catalog that names it is out of reach', async () => {
  server.network.drop('listContent');
  await openWellbeing();
  const file = { name: '1.m4a', bytes: 1, usedAt: 1, path: story.audio_url };
  const saved = { version: 2, kept: { [story.id]: file }, requests: [[story.id]] };
  const run = await device.sql;
  await run("insert or replace into stored_values values ('downloads', ?)", [
    JSON.stringify(saved),
  ]);
  mediaFiles.files.set(file.name, story.audio_url);
  await renderApp();

  await press('Settings');
  await press(/^Downloads/);
  await press('Remove Audio');
  await press('Remove');
  await screen.findByText('No audio on this device');
  expect(mediaFiles.files.size).toBe(0);
});

test('with a timer set, the mini player still tells of a story that fails over its sound', async () => {
  phone.unplayable = (uri) => uri.endsWith(story.audio_url);
  await openWellbeing();
  await press(card(story));
  await press(/Add a sound/);
  await press(card(rain), 'checkbox');
  await press('Done');
  await press('30 min', 'radio');
  await press('Try again');
  await press('Close the player');
  await waitFor(() => expect(phone.audible()).toHaveLength(1));
  expect(
    within(screen.getByLabelText('Now playing')).getByText('This wouldn’t play'),
  ).toBeVisible();
});

test.each([false, true])(
  'with a screen reader on: %s, the Player dims or doesn’t',
  async (isOn) => {
    jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(isOn);
    jest.useFakeTimers();
    render(<IdleDimmer>{null}</IdleDimmer>);
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    jest.useRealTimers();
    const shades = screen.queryAllByTestId('dimmed', { includeHiddenElements: true });
    expect(shades).toHaveLength(isOn ? 0 : 1);
  },
);

test('a catalog that fails to load offers a retry', async () => {
  server.network.setOnline(false);
  await openWellbeing();
  await screen.findByText('No connection');
  server.network.setOnline(true);
  await press('Try again');
  expect(await screen.findByText(story.title)).toBeOnTheScreen();
});

test('signing out stops the audio and erases what was kept', async () => {
  await openWellbeing();
  await press(card(rain));
  await waitFor(() => expect(phone.audible()).toHaveLength(1));
  await act(signOut);
  expect([phone.players.length, mediaFiles.files.size]).toEqual([0, 0]);

  await openWellbeing();
  await screen.findByText(rain.title);
  expect(screen.queryByText('Continue listening')).toBeNull();
});
