import type * as phone from './pageTitle';

export const setPageTitle: typeof phone.setPageTitle = (title) => {
    if (document.title !== title) document.title = title;
};
