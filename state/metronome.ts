import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  ACCENTS,
  DEFAULT_METRONOME,
  type MetronomeSettings,
} from '../practice/metronome/settings';

type Change<Part> = PayloadAction<Partial<Part>>;

export const metronomeSlice = createSlice({
  name: 'metronome',
  initialState: DEFAULT_METRONOME,
  reducers: {
    metronomeChanged(settings, { payload }: Change<MetronomeSettings>) {
      Object.assign(settings, payload);
    },
    /** Setting a tempo by hand takes over from the trainer, or it would do nothing. */
    tempoChosen(settings, { payload: bpm }: PayloadAction<number>) {
      settings.bpm = bpm;
      settings.trainer.enabled = false;
    },
    beatTapped({ accents }, { payload: beat }: PayloadAction<number>) {
      accents[beat] =
        ACCENTS[(ACCENTS.indexOf(accents[beat]) + 1) % ACCENTS.length];
    },
    trainerChanged(
      { trainer },
      { payload }: Change<MetronomeSettings['trainer']>,
    ) {
      Object.assign(trainer, payload);
    },
    quietChanged({ quiet }, { payload }: Change<MetronomeSettings['quiet']>) {
      Object.assign(quiet, payload);
    },
  },
});

export const {
  metronomeChanged,
  tempoChosen,
  beatTapped,
  trainerChanged,
  quietChanged,
} = metronomeSlice.actions;
