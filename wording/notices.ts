export const NOTICES = {
  notSaved: 'Could not save. Truebow keeps it for now and will try again.',
  allDeleted: 'All takes were deleted.',
  notDeleted: 'Could not delete. Please try again.',
  noSound:
    'Could not play a sound. Is a call or another app using the speaker?',
  noSteadyNotes: 'No steady notes heard. Hold each note a little longer.',
  partialTake: 'Recording stopped. What you played is kept as a partial take.',
  unopened:
    'Your stored takes could not be opened. Nothing was deleted, and the tuner still works.',
  newer:
    'Your takes are from a newer Truebow. Update the app to see them; nothing was deleted.',
};
