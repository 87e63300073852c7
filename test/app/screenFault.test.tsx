import { screen } from '@testing-library/react-native';
import { control, launch, tap } from './player';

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
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  await tap('Back', 'Settings');
  mockBroken = false;
  await tap('Try again');
  expect(control('Delete all takes')).toBeOnTheScreen();
});
