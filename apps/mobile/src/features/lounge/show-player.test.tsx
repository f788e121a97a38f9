import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

const mockTv = { loadMedia: jest.fn(), sessionListeners: {} };
let mockPlayer;

jest.mock('expo-video', () => {
  const { View } = jest.requireActual('react-native');
  const { useState } = jest.requireActual('react');
  const useVideoPlayer = (_, setUp) => useState(() => (setUp(mockPlayer), mockPlayer))[0];
  return { useVideoPlayer, VideoView: View, VideoAirPlayButton: View };
});
// The library's own hook runs, above a stand-in for its native session manager.
jest.mock('react-native-google-cast/src/api/SessionManager', () => {
  const on = (name) => (listener) => {
    mockTv.sessionListeners[name] = listener;
    return { remove: () => delete mockTv.sessionListeners[name] };
  };
  return class {
    getCurrentCastSession = async () => null;
    onSessionStarted = on('started');
    onSessionSuspended = on('suspended');
    onSessionResumed = on('resumed');
    onSessionEnded = on('ended');
  };
});
jest.mock('react-native-google-cast', () => ({
  CastButton: jest.requireActual('react-native').View,
  MediaRepeatMode: jest.requireActual('react-native-google-cast/src/types/MediaRepeatMode').default,
  useRemoteMediaClient: jest.requireActual('react-native-google-cast/src/api/useRemoteMediaClient').default,
}));

process.env.EXPO_PUBLIC_CAST_APP_ID = 'CC1AD845';
const { ShowPlayer } = jest.requireActual('./show-player');
const show = { id: 'show', url: 'https://club.example/show.mp4', durationMs: 600_000, tracks: [] };

const atSecond = (second) => jest.spyOn(Date, 'now').mockReturnValue(second * 1000);
const session = (event) =>
  act(() => mockTv.sessionListeners[event]?.({ id: 'session', client: { loadMedia: mockTv.loadMedia } }));
const comeBack = () => act(() => AppState.addEventListener.mock.lastCall[1]('active'));

beforeEach(async () => {
  const events = new (jest.requireActual('node:events'))();
  mockPlayer = {
    play: () => (mockPlayer.playing = true),
    pause: () => (mockPlayer.playing = false),
    emit: (...event) => act(() => void events.emit(...event)),
    addListener: (...listener) => (events.on(...listener), { remove: () => events.off(...listener) }),
  };
  mockTv.loadMedia.mockReset().mockResolvedValue(undefined);
  atSecond(42);
  await render(<ShowPlayer show={show} />);
  await screen.findByLabelText('Auf den Fernseher');
});

test('the show joins in on the wall clock, also after the background and with a renewed link', async () => {
  expect(mockPlayer).toMatchObject({ playing: true, muted: true, currentTime: 42 });
  mockPlayer.pause();
  atSecond(650);
  await comeBack();
  expect(mockPlayer).toMatchObject({ playing: true, currentTime: 50 });
  atSecond(660);
  await mockPlayer.emit('sourceLoad', {});
  expect(mockPlayer.currentTime).toBe(60);
});

test('AirPlay is offered on iOS, and has sound for as long as it lasts', async () => {
  expect(screen.queryAllByLabelText('AirPlay')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  for (const isExternalPlaybackActive of [true, false]) {
    await mockPlayer.emit('isExternalPlaybackActiveChange', { isExternalPlaybackActive });
    expect(mockPlayer.muted).toBe(!isExternalPlaybackActive);
  }
});

test('a Cast TV takes the show over once, keeps it while the app is away, and hands it back', async () => {
  await session('started');
  await session('suspended');
  await comeBack();
  await session('resumed');
  expect(mockPlayer.playing).toBe(false);
  expect(mockTv.loadMedia.mock.calls).toMatchObject([
    [{ queueData: { startTime: 42, repeatMode: 'all', items: [{ mediaInfo: { contentUrl: show.url } }] } }],
  ]);
  await session('ended');
  expect(mockPlayer.playing).toBe(true);
});

test('the phone plays on if the TV refuses the show', async () => {
  mockTv.loadMedia.mockRejectedValue(new Error('LOAD_FAILED'));
  await session('started');
  expect(mockPlayer.playing).toBe(true);
});
