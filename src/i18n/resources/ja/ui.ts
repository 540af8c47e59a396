export const ui = {
    back: '戻る',
    cancel: 'キャンセル',
    dismiss: '閉じる',
    tryAgain: 'もう一度試す',
};
