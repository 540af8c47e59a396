export const ui = {
    appName: 'Study Timer Climbing',
    back: 'Back',
    cancel: 'Cancel',
    dismiss: 'Dismiss',
    tryAgain: 'Try again',
    morningTime: '{{hour}}:{{minute}} AM',
    afternoonTime: '{{hour}}:{{minute}} PM',
    kilometreMark: '{{kilometres}} km',
    duration: {
        hoursAndMinutes: '{{hours}} h {{minutes}} min',
        hours: '{{hours}} h',
        minutes: '{{minutes}} min',
    },
};
