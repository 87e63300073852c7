import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { bowed, silence } from '../dev/signals';

const sampleRate = 22_050;
const tone = bowed(440, 0.5, { sampleRate });
const folder = mkdtempSync(join(tmpdir(), 'truebow-'));

afterAll(() => rmSync(folder, { recursive: true }));

function saved(name: string, content: Uint8Array | string): string {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

function wavOf(channels: Float32Array[], bitDepth: string): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRate, '32f', channels);
  wav.toBitDepth(bitDepth);
  wav.setTag('INAM', 'Open A');
  return wav.toBuffer();
}

function analyze(...paths: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, '../tools/analyze.ts'), ...paths],
    { encoding: 'utf8' },
  );
}

test('hears the same note however the file was saved', () => {
  const quiet = silence(0.5, { sampleRate });
  const paths = [
    ...['8', '16', '24', '32', '32f', '64'].map(depth =>
      saved(`${depth}.wav`, wavOf([tone], depth)),
    ),
    saved('right only.wav', wavOf([quiet, tone], '16')),
    saved('extensible.wav', wavOf([tone, tone, quiet, quiet], '24')),
  ];
  const { stdout, status } = analyze(...paths);
  expect(status).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject(
    paths.map(file => ({
      file,
      frames: expect.arrayContaining([
        expect.objectContaining({
          t: expect.closeTo(0.5),
          hz: expect.closeTo(440, 0),
        }),
      ]),
      notes: [{ measuredHz: expect.closeTo(440, 1) }],
      quickNotes: 0,
    })),
  );
});

test.each([
  ['missing', join(folder, 'missing.wav')],
  ['not audio', saved('letter.wav', 'Dear teacher')],
])('a file that is %s gets one line and a failing exit', (_, path) => {
  const { stdout, stderr, status } = analyze(path);
  expect({ stdout, status }).toEqual({ stdout: '', status: 1 });
  expect(stderr.trim().split('\n')).toEqual([
    expect.stringContaining(`Cannot read ${path} as WAV audio: `),
  ]);
});
