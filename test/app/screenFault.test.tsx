import { screen } from '@testing-library/react-native';
import { control, launch, tap, wait } from './player';

let mockBroken = true;
jest.mock('../../screens/settings/AboutSection', () => ({
  AboutSection() {
    if (mockBroken) {
      throw new Error('A fault in a screen.');
    }
  },
}));

test('a screen that throws offers the way back, and another try', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await launch();
  await tap('Settings');
  await wait(0.1);
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  await tap('Back', 'Settings');
  await wait(0.1);
  mockBroken = false;
  await tap('Try again');
  expect(control('Delete all takes')).toBeOnTheScreen();
});
