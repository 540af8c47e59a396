import { useTranslation } from 'react-i18next';

/** A time's local date in the app's language: "January 6, 2027". */
export const useDateText = (): ((at: number) => string) => {
    const { language } = useTranslation().i18n;
    return (at) =>
        new Date(at).toLocaleDateString(language, {
            year: 'numeric',
            month: 'long',
            day: 'numeric',
        });
};
