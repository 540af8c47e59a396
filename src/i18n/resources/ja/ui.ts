export const ui = {
    appName: '勉強登山タイマー',
    back: '戻る',
    cancel: 'キャンセル',
    dismiss: '閉じる',
    tryAgain: 'もう一度試す',
    morningTime: '午前{{hourFromZero}}:{{minute}}',
    afternoonTime: '午後{{hourFromZero}}:{{minute}}',
    kilometreMark: '高度{{kilometres}} km',
    duration: {
        hoursAndMinutes: '{{hours}}時間{{minutes}}分',
        hours: '{{hours}}時間',
        minutes: '{{minutes}}分',
    },
};
