import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { happen, tap, tone, wait } from '../app/player';
import { join, silence } from '../../dev/signals';
import { FakeSqlite } from './FakeSqlite';
import { installNativeModules } from './installNativeModules';

// Each audio context asks for a second JavaScript runtime, which only a phone has.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime() {},
}));

const native = installNativeModules(new FakeSqlite());
const { recorder, outputs } = native.audio;

async function startFromEntryPoint() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[, provideRoot]] = register.mock.calls;
  const Root = provideRoot();
  render(<Root />);
  await wait(0.5);
}

async function play(samples: Float32Array) {
  await happen(() => recorder.hear(samples));
  await wait(0.1);
}

test('index.js runs the app with only the native modules faked', async () => {
  native.audio.permission = 'unasked';
  await startFromEntryPoint();
  expect(native.screen).toEqual({ showsSplash: false, keptAwake: true });

  await play(tone(438, 1));
  expect(screen.getByText('8 cents flat')).toBeOnTheScreen();
  await play(tone(440, 1));
  expect(screen.getByText('In tune')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^A ?4$/ })).toBeOnTheScreen();

  await tap('D string');
  expect(outputs[0].started).toMatchObject([
    { sampleRate: outputs[0].sampleRate },
  ]);

  await tap('Record');
  await wait(0.5);
  await play(join(tone(440, 1), silence(0.5)));
  await tap('Stop');
  await wait(0.1);
  await tap('Back', 'Takes');
  await wait(0.1);
  expect(
    screen.getByRole('button', { name: /^Tuner take.*1 note/ }),
  ).toBeOnTheScreen();

  await tap('Back', /^Practice/);
  expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
  await tap('Close');
  expect(recorder.state).toBe('recording');

  await happen(() => native.setAppState('background'));
  await wait(0.1);
  expect(recorder.state).toBe('idle');
  expect(native.audio.sessionActive).toBe(false);
  expect(native.screen.keptAwake).toBe(false);
});
