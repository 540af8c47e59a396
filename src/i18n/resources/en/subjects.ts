export const subjects = {
    none: 'No subject',
};
