export const ui = {
    appName: 'Study Timer Climbing',
    back: '戻る',
    cancel: 'キャンセル',
    dismiss: '閉じる',
    tryAgain: 'もう一度試す',
    morningTime: '午前{{hourFromZero}}:{{minute}}',
    afternoonTime: '午後{{hourFromZero}}:{{minute}}',
};
