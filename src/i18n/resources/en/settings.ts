export const settings = {
    title: 'Settings',
    timer: {
        title: 'Timer',
        climb: 'Climb length',
        rest: 'Rest length',
        minutes: '{{minutes}} min',
        appliesNext: 'A change applies to the next climb. This one keeps its lengths.',
    },
    display: {
        title: 'Display',
        theme: 'Theme',
        themes: { system: 'System', light: 'Light', dark: 'Dark' },
        language: 'Language',
        languages: { system: 'System', en: 'English', ja: '日本語' },
        keepAwake: 'Keep the screen on',
        keepAwakeHint: 'While the timer runs and Climb is in front.',
    },
};
