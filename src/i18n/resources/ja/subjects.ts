export const subjects = {
    none: '科目なし',
};
