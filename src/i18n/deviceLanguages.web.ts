/** Read straight from the browser: the library first loads number formats, which slows a launch. */
export const deviceLanguages = (): string[] =>
    navigator.languages.map((tag) => tag.replace(/-.*/, ''));
