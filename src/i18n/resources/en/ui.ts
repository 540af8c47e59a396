export const ui = {
    back: 'Back',
    cancel: 'Cancel',
    dismiss: 'Dismiss',
    tryAgain: 'Try again',
    morningTime: '{{hour}}:{{minute}} AM',
    afternoonTime: '{{hour}}:{{minute}} PM',
};
