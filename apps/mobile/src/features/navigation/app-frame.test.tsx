import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Text } from '@/ui/text/text';
import { AppFrame } from './app-frame';

jest.mock('expo-router', () => ({ usePathname: () => '/sign-in' }));

test('on a phone on its side, screens keep clear of the notch and the system buttons', async () => {
  await render(
    <SafeAreaProvider initialMetrics={{ insets: { top: 0, bottom: 0, left: 32, right: 48 } }}>
      <AppFrame>
        <Text>Inhalt</Text>
      </AppFrame>
    </SafeAreaProvider>,
  );
  expect(screen.getByText('Inhalt').parent.parent).toHaveStyle({ paddingLeft: 32, paddingRight: 48 });
});
