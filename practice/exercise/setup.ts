export type ScaleType =
  | 'major'
  | 'minorNatural'
  | 'minorHarmonic'
  | 'minorMelodic';

export interface ExerciseSetup {
  id: string;
  type: ScaleType | 'arpMajor' | 'arpMinor' | 'combined';
  /** The scale that a combined exercise begins with. */
  combinedScale: ScaleType;
  tonic: string;
  startOctave: number;
  octaves: number;
  direction: 'up' | 'down' | 'upDown';
  rounds: number;
  mode: 'free' | 'tempo';
  bpm: number;
  countIn: boolean;
}
