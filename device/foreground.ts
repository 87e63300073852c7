import { createNanoEvents } from 'nanoevents';
import { AppState, Platform } from 'react-native';
import type { Foreground } from '../ports';

const events = createNanoEvents<{ change(active: boolean): void }>();
let underOwnPrompt = false;
let active = isInFront();

// 'inactive' is iOS with a dialog or Control Centre over an app still in view.
function isInFront() {
  return underOwnPrompt || AppState.currentState !== 'background';
}

function refresh() {
  if (active !== isInFront()) {
    active = !active;
    events.emit('change', active);
  }
}

AppState.addEventListener('change', refresh);

export const foreground: Foreground = {
  isActive: () => active,
  subscribe: listener => events.on('change', listener),
};

/**
 * Android's permission prompt is an activity of its own, so AppState says
 * 'background' while it shows, although the player has not left.
 */
export async function stayInFrontDuring<Answer>(
  prompt: () => Promise<Answer>,
): Promise<Answer> {
  underOwnPrompt = active && Platform.OS === 'android';
  try {
    return await prompt();
  } finally {
    underOwnPrompt = false;
    refresh();
  }
}
