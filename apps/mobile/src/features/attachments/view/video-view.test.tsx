import { attachment } from '@spotter/domain/attachments/attachment';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderScreen, settle } from '@/testing/render-screen';
import { sampleAnswer } from '@/testing/sample-answer';
import { VideoView } from './video-view';

jest.mock('./video-player', () => ({ VideoPlayer: () => null }));

test('a video stops once it has been scrolled out of view', async () => {
  let top = 100;
  jest.spyOn(View.prototype, 'measureInWindow').mockImplementation((report) => report(0, top, 300, 200));
  await renderScreen(<VideoView video={{ ...sampleAnswer(attachment), kind: 'video' }} />);
  await fireEvent.press(screen.getByLabelText(/abspielen/));
  top = -100;
  await settle();
  expect(screen.queryByLabelText(/abspielen/)).toBeNull();
  top = -250;
  await settle();
  expect(screen.getByLabelText(/abspielen/)).toBeOnTheScreen();
});
