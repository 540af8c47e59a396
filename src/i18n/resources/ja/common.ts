export const common = {
    appName: 'Study Timer Climbing',
};
