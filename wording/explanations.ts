export interface Passage {
  title: string;
  text: string;
}

export const CENTS: Passage = {
  title: 'Cents',
  text: 'A cent is a hundredth of a semitone. Plus is sharp and minus is flat. Most listeners start to notice at about 10.',
};

export const LANDING: Passage = {
  title: 'Landing',
  text: 'The first steady moment of a note, before you corrected it. At your own pace every note ends in tune, so those takes are judged by their landings.',
};

export const VIBRATO: Passage = {
  title: 'Vibrato',
  text: 'A note is judged by the centre of its vibrato. The width is from the bottom of the swing to the top, and the rate is swings a second.',
};

export const TENDENCIES: Passage = {
  title: 'Tendencies',
  text: 'How far each note leans on average, in all its octaves. A note needs three hearings to get a bar; until then it shows a ring. Tap one to see more.',
};

export const TEMPERAMENT_PASSAGES: Passage[] = [
  {
    title: 'Where there is a key',
    text: 'Temperament applies where there is a key: in guided practice, and on the fingerboard with a key chosen. The tuner always uses equal temperament.',
  },
  { title: 'Equal', text: 'Twelve equal semitones, as on a piano.' },
  {
    title: 'Just',
    text: 'Pure intervals from the tonic, with low major thirds. It makes chords and double stops ring.',
  },
  {
    title: 'Pythagorean',
    text: 'Built from pure fifths, with high leading notes. Violinists use it for scales and melodies.',
  },
];

export const FONT_CREDITS: Passage[] = [
  {
    title: 'Inter',
    text: 'By the Inter Project Authors, under the SIL Open Font License 1.1.',
  },
  {
    title: 'Bravura',
    text: 'By Steinberg Media Technologies, under the SIL Open Font License 1.1.',
  },
  {
    title: 'Material Design Icons',
    text: 'By Pictogrammers, under the Apache License 2.0.',
  },
];
