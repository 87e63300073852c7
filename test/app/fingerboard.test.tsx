import { screen } from '@testing-library/react-native';
import { centsFrom } from '../../music/frequency';
import { control, hzSounding, launch, launchAsPro, tap, wait } from './player';

const F_SHARP = 'D string, second finger, F sharp 4';
const selection = () => screen.getByTestId('selection');
const litSpots = () =>
  screen
    .getAllByRole('radio', { name: / string, /, checked: true })
    .map(spot => spot.props.accessibilityLabel);

test.each(['Bowed', 'Pizzicato', 'Synth'])(
  'a spot is named and sounds its note: %s',
  async sound => {
    await launch();
    await tap('Fingerboard', sound);
    await wait(1);
    await tap(F_SHARP);
    expect(selection()).toHaveTextContent('F♯4D string, 2nd finger');
    expect(Math.abs(centsFrom(369.99, hzSounding()))).toBeLessThan(3);
  },
);

test('a note on the staff lights every spot of its pitch', async () => {
  await launch();
  await tap('Fingerboard', 'D4');
  expect(litSpots()).toEqual([
    'G string, fourth finger, D4',
    'D string, open, D4',
  ]);
});

test('adjacent strings make a double stop, and any other starts a new pair', async () => {
  await launch();
  await tap(
    'Fingerboard',
    'Double stop',
    F_SHARP,
    'G string, first finger, A3',
  );
  expect(selection()).toHaveTextContent('A3 + F♯4major sixth');
  await tap('E string, open, E5');
  expect(litSpots()).toEqual(['E string, open, E5']);
});

test('a fifth straight across is called one, whatever its spots are named', async () => {
  await launch();
  await tap(
    'Fingerboard',
    'Double stop',
    /^D string.*G sharp 4/,
    /^A string.*E flat 5/,
  );
  expect(selection()).toHaveTextContent('G♯4 + D♯5perfect fifth');
});

test('a locked position opens once the player has bought', async () => {
  await launch();
  await tap('Fingerboard', '3rd position, needs Pro', /^Monthly/);
  expect(control('A string, first finger, D5')).toBeOnTheScreen();
});

test("a key sets the spelling and the temperament's tonic", async () => {
  await launchAsPro();
  await tap(
    'Settings',
    'Just',
    'Synth',
    'Back',
    'Fingerboard',
    'Key: No key',
    'E',
    'Done',
  );
  await tap('A string, high third finger, D sharp 5');
  expect(selection()).toHaveTextContent(/7th degree/);
  expect(centsFrom(330 * (15 / 8), hzSounding())).toBeCloseTo(0, 0);
});
