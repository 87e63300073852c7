export const SOUND_CREDITS: { title: string; text: string }[] = [
  {
    title: 'Bowed violin',
    text: 'From tonejs-instruments by Nicholaus P. Brosowsky, which edits recordings of Versilian Studios Chamber Orchestra 2. Licensed under CC BY 3.0 (creativecommons.org/licenses/by/3.0). Shortened, filtered, retuned and levelled for Truebow.',
  },
  {
    title: 'Pizzicato violins',
    text: 'From Versilian Studios Chamber Orchestra 2 Community Edition by Sam Gossner, Simon Dalzell and Elan Hickler (CC0), as adapted for the MuseScore General SoundFont, © 2018–2021 S. Christian Collins (MIT licence). Shortened, filtered, retuned and levelled for Truebow.',
  },
];
