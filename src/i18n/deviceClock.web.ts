const answers = new Map<string, boolean>();

/** The browser's locale decides. expo-localization has no answer on the web. */
export const has24HourClock = (): boolean => {
    const { language } = navigator;
    const answer =
        answers.get(language) ??
        !new Intl.DateTimeFormat(language, { hour: 'numeric' }).resolvedOptions().hour12;
    answers.set(language, answer);
    return answer;
};
