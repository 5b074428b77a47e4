import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { reportCrash } from '@/services/crashReports';
import { ScreenStack } from './ScreenStack';

jest.mock('@/services/crashReports');

test('a screen that throws is reported, and the member carries on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let fault: Error | null = new Error('broken');
  function Fragile() {
    if (fault) throw fault;
    return <Text>Working</Text>;
  }
  render(
    <NavigationContainer>
      <ScreenStack screens={{ Fragile: { title: 'Fragile', component: Fragile } }} />
    </NavigationContainer>,
  );
  expect(jest.mocked(reportCrash).mock.calls[0][0]).toBe(fault);
  fault = null;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Working')).toBeTruthy();
});
