import { midiOfHz } from '../../music/frequency';
import { spellWithoutKey, type Spelling } from '../../music/spelling';
import type { EarQuestion } from './questions';

export interface EarAnswer {
  midi: number;
  spelling: Spelling;
  /** How far from that note it was played. Null for a tap. */
  cents: number | null;
}

type EarOutcome = 'correct' | 'wrongOctave' | 'incorrect';

/** The nearest note, so that an answer is right within 50 cents. */
export function playedAnswer(hz: number, a4Hz: number): EarAnswer {
  const exact = midiOfHz(hz, a4Hz);
  const midi = Math.round(exact);
  return { midi, spelling: spellWithoutKey(midi), cents: 100 * (exact - midi) };
}

export function outcomeOf(targetMidi: number, answerMidi: number): EarOutcome {
  if (answerMidi === targetMidi) {
    return 'correct';
  }
  return (answerMidi - targetMidi) % 12 === 0 ? 'wrongOctave' : 'incorrect';
}

export interface EarSession {
  id: string;
  startedAt: string;
  questions: {
    targetMidi: number;
    answerMidi: number | null;
    correct: boolean;
  }[];
  score: number;
}

export function marked(
  asked: readonly EarQuestion[],
  answers: readonly (EarAnswer | null)[],
): Pick<EarSession, 'questions' | 'score'> {
  const questions = answers.map((answer, index) => {
    const targetMidi = asked[index].target.midi;
    const answerMidi = answer?.midi ?? null;
    return { targetMidi, answerMidi, correct: answerMidi === targetMidi };
  });
  return {
    questions,
    score: questions.filter(({ correct }) => correct).length,
  };
}
