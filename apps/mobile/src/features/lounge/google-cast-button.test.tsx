import { render } from '@testing-library/react-native';
import { useRemoteMediaClient } from 'react-native-google-cast';
import GoogleCastButton from './google-cast-button';

jest.mock('react-native-google-cast', () => ({
  CastButton: () => null,
  MediaRepeatMode: { ALL: 'all' },
  useRemoteMediaClient: jest.fn(),
}));

test('a connected TV gets the show where it stands, and the phone is told to pause', async () => {
  const onCasting = jest.fn();
  const button = () => (
    <GoogleCastButton
      url="https://club.example/show.mp4"
      label="Cast"
      positionSeconds={() => 42}
      onCasting={onCasting}
    />
  );
  const screen = await render(button());
  expect(onCasting).toHaveBeenLastCalledWith(false);

  const loadMedia = jest.fn().mockResolvedValue(undefined);
  useRemoteMediaClient.mockReturnValue({ loadMedia });
  await screen.rerender(button());
  expect(onCasting).toHaveBeenLastCalledWith(true);
  expect(loadMedia.mock.calls[0][0].queueData).toMatchObject({
    startTime: 42,
    items: [{ mediaInfo: { contentUrl: 'https://club.example/show.mp4' } }],
  });
});
