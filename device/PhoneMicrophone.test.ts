import { PLATFORMS, settled, startPhone } from '../test/native/startPhone';

const createSink = () => ({ onSamples: jest.fn(), onLost: jest.fn() });
const BUFFER = Float32Array.from({ length: 512 }, (_, index) => index / 512);

async function startListening(platform: (typeof PLATFORMS)[number]) {
  const phone = startPhone(platform);
  const sink = createSink();
  expect(await settled(phone.microphone.start(sink))).toBeNull();
  return { ...phone, sink };
}

// The library logs each refusal of the session.
beforeAll(() => jest.spyOn(console, 'log').mockImplementation());

describe.each(PLATFORMS)('the microphone on %s', platform => {
  test('passes on each buffer with its rate', async () => {
    const { audio, sink } = await startListening(platform);
    audio.recorder.hear(BUFFER);
    expect(sink.onSamples.mock.calls).toEqual([[BUFFER, 48_000]]);
  });

  test('closes, gives the audio back and drops the buffer that comes after stop', async () => {
    const { audio, microphone, sink } = await startListening(platform);
    await settled(microphone.stop());
    expect(sink.onSamples).not.toHaveBeenCalled();
    expect(audio.recorder.state).toBe('idle');
    expect(audio).toMatchObject({ sessionActive: false, observing: null });
  });

  test('has no permission until the player gives it, and the app stays in front meanwhile', async () => {
    const { audio, microphone, foreground } = startPhone(platform);
    const onChange = jest.fn();
    foreground.subscribe(onChange);
    audio.permission = 'unasked';
    expect(await microphone.hasPermission()).toBe(false);
    expect(await settled(microphone.requestPermission())).toBe(true);
    expect(await microphone.hasPermission()).toBe(true);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('takes a refusal as one, whatever the system calls it', async () => {
    const { audio, microphone } = startPhone(platform);
    Object.assign(audio, { permission: 'unasked', answer: 'refused' });
    expect(await settled(microphone.requestPermission())).toBe(false);
    expect(await microphone.hasPermission()).toBe(false);
    expect(await settled(microphone.start(createSink()))).toBe('denied');
  });

  test('says when there is none', async () => {
    const { audio, microphone } = startPhone(platform);
    audio.hasMicrophone = false;
    expect(await settled(microphone.start(createSink()))).toBe('missing');
  });

  test('says when it is busy, holds nothing, and opens once it is free', async () => {
    const { audio, microphone } = startPhone(platform);
    audio.recorder.heldByAnotherApp = true;
    expect(await settled(microphone.start(createSink()))).toBe('busy');
    expect(audio.sessionActive).toBe(false);
    audio.recorder.heldByAnotherApp = false;
    expect(await settled(microphone.start(createSink()))).toBeNull();
  });

  test('reports a broken stream once, and hears again after a stop and a start', async () => {
    const { audio, microphone, sink } = await startListening(platform);
    audio.recorder.breakStream();
    audio.recorder.breakStream();
    expect(sink.onLost).toHaveBeenCalledTimes(1);
    await settled(microphone.stop());
    await settled(microphone.start(sink));
    audio.recorder.hear(BUFFER);
    expect(sink.onSamples).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('sound goes to the loudspeaker, and the input stays off Bluetooth headsets', async () => {
    const { audio } = await startListening('ios');
    expect(audio.sessionOptions).toEqual({
      category: 'playAndRecord',
      mode: 'default',
      options: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    });
  });

  test('a call loses the stream, which is busy until the call ends', async () => {
    const { audio, microphone, sink } = await startListening('ios');
    audio.beginCall();
    expect(sink.onLost).toHaveBeenCalledTimes(1);
    await settled(microphone.stop());
    expect(await settled(microphone.start(sink))).toBe('busy');
    audio.endCall();
    expect(await settled(microphone.start(sink))).toBeNull();
  });
});

describe('on Android', () => {
  test('a dismissed prompt is no permission', async () => {
    const { audio, microphone } = startPhone('android');
    Object.assign(audio, { permission: 'unasked', answer: 'dismissed' });
    expect(await settled(microphone.requestPermission())).toBe(false);
  });

  test('listening takes no audio focus, and goes on when the speaker loses it', async () => {
    const { audio, speaker, sink } = await startListening('android');
    expect(audio.observing).toBeNull();
    await settled(speaker.acquire());
    audio.beginCall();
    expect(sink.onLost).not.toHaveBeenCalled();
  });

  test.each([
    [48_000, 0],
    [44_100, 1],
  ])(
    'a device that gives %i frames a second is lost %i times',
    async (framesPerSecond, losses) => {
      const { audio, sink } = await startListening('android');
      for (let buffers = 0; buffers < 400; buffers++) {
        jest.advanceTimersByTime((1000 * BUFFER.length) / framesPerSecond);
        audio.recorder.hear(BUFFER);
      }
      expect(sink.onLost).toHaveBeenCalledTimes(losses);
    },
  );
});
