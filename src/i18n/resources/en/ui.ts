export const ui = { back: 'Back', cancel: 'Cancel', dismiss: 'Dismiss', tryAgain: 'Try again' };
