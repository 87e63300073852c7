import { useState } from 'react';
import type { DevMicrophone } from './microphone/DevMicrophone';
import {
  outOfTuneScale,
  soundOfFile,
  steadyTone,
} from './microphone/playedSounds';
import { PLANS, TONE_HZ, type Options } from './options';
import { STORE_BEHAVIOURS } from './StandInStore';

const SETTINGS: [
  name: keyof Options,
  label: string,
  values: readonly (string | number)[],
][] = [
  ['plan', 'Plan', PLANS],
  ['store', 'Store', STORE_BEHAVIOURS],
  ['takes', 'Takes, if empty', [5, 100, 10_000]],
  ['text', 'Text size, %', [100, 130, 200]],
];

function reloadWith(name: string, value: string) {
  const query = new URLSearchParams(location.search);
  query.set(name, value);
  query.delete(name, '');
  location.search = query.toString();
}

interface Props {
  options: Options;
  microphone: DevMicrophone;
}

/** Stands beside the phone's frame, so that everything can be tried without a violin or a store. */
export function Panel({ options, microphone }: Props) {
  return (
    <>
      <Sounds options={options} microphone={microphone} />
      <fieldset>
        <legend>Stand-ins</legend>
        {SETTINGS.map(([name, label, values]) => (
          <label key={name}>
            {label}
            <select
              value={options[name] ?? ''}
              onChange={event => reloadWith(name, event.target.value)}
            >
              <option value="">default</option>
              {values.map(value => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
      </fieldset>
    </>
  );
}

function Sounds({ options, microphone }: Props) {
  const [status, setStatus] = useState(
    options.tone ? `Hearing ${options.tone} Hz` : 'Hearing the microphone',
  );

  function hear(name: string, sound: Float32Array | null) {
    microphone.play(sound);
    setStatus(`Hearing ${name}`);
  }

  function hearFile(file?: File) {
    if (file) {
      soundOfFile(file).then(
        sound => hear(file.name, sound),
        () =>
          setStatus(`${file.name} is not audio that this browser can read.`),
      );
    }
  }

  return (
    <fieldset>
      <legend>In place of the microphone</legend>
      <p role="status">{status}</p>
      <form
        onSubmit={event => {
          event.preventDefault();
          const hz = Number(new FormData(event.currentTarget).get('hz'));
          hear(`${hz} Hz`, steadyTone(hz));
        }}
      >
        <label>
          <input
            name="hz"
            type="number"
            step="any"
            required
            {...TONE_HZ}
            defaultValue={options.tone ?? 440}
          />
          Hz
        </label>
        <button>Play a tone</button>
      </form>
      <button onClick={() => hear('a G major scale', outOfTuneScale())}>
        Play an out-of-tune scale
      </button>
      <label>
        Play an audio file
        <input
          type="file"
          accept="audio/*"
          onChange={event => hearFile(event.target.files?.[0])}
        />
      </label>
      <button onClick={() => hear('the microphone', null)}>
        Use the microphone
      </button>
    </fieldset>
  );
}
