import G3 from '../../../assets/sounds/bowed/G3.wav';
import A3 from '../../../assets/sounds/bowed/A3.wav';
import C4 from '../../../assets/sounds/bowed/C4.wav';
import E4 from '../../../assets/sounds/bowed/E4.wav';
import G4 from '../../../assets/sounds/bowed/G4.wav';
import A4 from '../../../assets/sounds/bowed/A4.wav';
import C5 from '../../../assets/sounds/bowed/C5.wav';
import E5 from '../../../assets/sounds/bowed/E5.wav';
import G5 from '../../../assets/sounds/bowed/G5.wav';
import A5 from '../../../assets/sounds/bowed/A5.wav';
import C6 from '../../../assets/sounds/bowed/C6.wav';
import E6 from '../../../assets/sounds/bowed/E6.wav';
import G6 from '../../../assets/sounds/bowed/G6.wav';
import A6 from '../../../assets/sounds/bowed/A6.wav';
import C7 from '../../../assets/sounds/bowed/C7.wav';
import E7 from '../../../assets/sounds/bowed/E7.wav';

export const bowed = {
  G3,
  A3,
  C4,
  E4,
  G4,
  A4,
  C5,
  E5,
  G5,
  A5,
  C6,
  E6,
  G6,
  A6,
  C7,
  E7,
};
