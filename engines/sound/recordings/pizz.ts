import G3 from '../../../assets/sounds/pizz/G3.wav';
import A3 from '../../../assets/sounds/pizz/A3.wav';
import D4 from '../../../assets/sounds/pizz/D4.wav';
import Gb4 from '../../../assets/sounds/pizz/Gb4.wav';
import A4 from '../../../assets/sounds/pizz/A4.wav';
import C5 from '../../../assets/sounds/pizz/C5.wav';
import E5 from '../../../assets/sounds/pizz/E5.wav';
import G5 from '../../../assets/sounds/pizz/G5.wav';
import B5 from '../../../assets/sounds/pizz/B5.wav';
import E6 from '../../../assets/sounds/pizz/E6.wav';
import A6 from '../../../assets/sounds/pizz/A6.wav';
import D7 from '../../../assets/sounds/pizz/D7.wav';

export const pizz = { G3, A3, D4, Gb4, A4, C5, E5, G5, B5, E6, A6, D7 };
