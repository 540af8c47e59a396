import { i18n } from './index';
import { NAME_WORDS } from './resources/ja/nameWords';

/** A stored name, such as "Mossy Fennec 618", as the app's language shows it. */
export const climberName = (displayName: string): string => {
    if (i18n.language !== 'ja') return displayName;
    const words = displayName.split(' ').map((word) => NAME_WORDS.get(word) ?? word);
    // Japanese words join with no space, and a word that has no translation keeps its own.
    return words.join(' ').replace(/([^ -~]) (?=[^ -~])/g, '$1');
};
