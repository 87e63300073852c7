import { PLATFORMS, settled, startPhone } from '../test/native/startPhone';
import { REST_AFTER_MS } from './LeasedSpeaker';

const sink = { onSamples() {}, onLost() {} };

async function startSounding(platform: (typeof PLATFORMS)[number]) {
  const phone = startPhone(platform);
  const events: string[] = [];
  phone.speaker.subscribe(event => events.push(event));
  const lease = await settled(phone.speaker.acquire());
  return { ...phone, events, lease, output: phone.audio.outputs[0] };
}

const waitPastRest = () => jest.advanceTimersByTimeAsync(REST_AFTER_MS + 100);

// The library logs each refusal of the session.
beforeAll(() => jest.spyOn(console, 'log').mockImplementation());

describe.each(PLATFORMS)('the speaker on %s', platform => {
  test('gives leases asked for together the same running context', async () => {
    const { audio, speaker } = startPhone(platform);
    const [first, second] = await settled(
      Promise.all([speaker.acquire(), speaker.acquire()]),
    );
    expect(second.context).toBe(first.context);
    expect(audio.outputs.map(output => output.state)).toEqual(['running']);
  });

  test("decodes at the context's rate, since a phone plays every buffer at that", async () => {
    const { lease } = await startSounding(platform);
    const { sampleRate } = await lease.decode('file:///bowed.wav');
    expect(sampleRate).toBe(lease.context.sampleRate);
  });

  test('needs no waking for taps in a row', async () => {
    const { speaker, lease, output } = await startSounding(platform);
    const resume = jest.spyOn(output, 'resume');
    lease.release();
    await jest.advanceTimersByTimeAsync(REST_AFTER_MS - 1);
    await speaker.acquire();
    await waitPastRest();
    expect(resume).not.toHaveBeenCalled();
    expect(output.state).toBe('running');
  });

  test('rests and gives the audio back after the last release, then wakes the same context', async () => {
    const { audio, speaker, lease, output } = await startSounding(platform);
    expect(audio.observing).toBe('gainTransient');
    lease.release();
    await waitPastRest();
    expect(output.state).toBe('suspended');
    expect(audio).toMatchObject({ sessionActive: false, observing: null });
    expect((await settled(speaker.acquire())).context).toBe(lease.context);
    expect(output.state).toBe('running');
  });

  test('does not count a lease that is released twice against another', async () => {
    const { speaker, lease, output } = await startSounding(platform);
    await speaker.acquire();
    lease.release();
    lease.release();
    await waitPastRest();
    expect(output.state).toBe('running');
  });

  test('rests at once in the background, where no timer would run', async () => {
    const { audio, lease, output, setAppState } = await startSounding(platform);
    lease.release();
    setAppState('background');
    await settled();
    expect(output.state).toBe('suspended');
    expect(audio.observing).toBeNull();
  });

  test('replaces a context that will not resume, and tells those who held it', async () => {
    const { audio, speaker, events, output } = await startSounding(platform);
    output.breakStream();
    await settled(speaker.acquire());
    expect(audio.outputs.map(each => each.state)).toEqual([
      'closed',
      'running',
    ]);
    expect(events).toEqual(['interrupted']);
  });

  test('reports a call, and sounds again on the next tap though no end was told', async () => {
    const { audio, speaker, events, output } = await startSounding(platform);
    audio.beginCall();
    await settled();
    expect(events).toEqual(['interrupted']);
    expect(output.state).toBe('suspended');
    audio.endCall();
    await settled(speaker.acquire());
    expect(output.state).toBe('running');
    expect(audio.observing).toBe('gainTransient');
  });

  test('goes on through the microphone opening and closing, which restarts it on iOS only', async () => {
    const { microphone, events, output } = await startSounding(platform);
    await settled(microphone.start(sink));
    await settled(microphone.stop());
    expect(output.state).toBe('running');
    expect(events).toEqual(
      platform === 'ios' ? ['restarted', 'restarted'] : [],
    );
  });

  test('leaves open a microphone that starts just as it rests', async () => {
    const { audio, microphone, lease } = await startSounding(platform);
    lease.release();
    await jest.advanceTimersByTimeAsync(REST_AFTER_MS + 1);
    expect(await settled(microphone.start(sink))).toBeNull();
    expect(audio.recorder.state).toBe('recording');
  });

  test('leaves an open microphone open when it rests', async () => {
    const { audio, microphone, lease } = await startSounding(platform);
    await settled(microphone.start(sink));
    lease.release();
    await waitPastRest();
    expect(audio.recorder.state).toBe('recording');
  });
});

test('during a call on iOS there is no lease, and the context is kept for later', async () => {
  const { audio, speaker } = await startSounding('ios');
  audio.beginCall();
  await expect(settled(speaker.acquire())).rejects.toThrow('audio session');
  expect(audio.outputs.map(output => output.state)).toEqual(['suspended']);
});

test('a resume that never answers does not hold up the speaker for good', async () => {
  const { audio, speaker, output } = await startSounding('ios');
  output.halt();
  jest.spyOn(output, 'resume').mockReturnValue(new Promise(() => {}));
  await Promise.all([speaker.acquire(), waitPastRest()]);
  expect(audio.outputs.map(each => each.state)).toEqual(['closed', 'running']);
});
