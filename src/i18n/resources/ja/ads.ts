export const ads = {
    mark: '広告',
    headline: '広告なしで登ろう',
    detail: 'プレミアムは買い切りです。',
    neutral: { headline: '遠くを見て、目を休めよう', detail: 'ここは広告の表示枠です。' },
    open: 'プレミアムを見る',
    close: '広告を閉じる',
    restHasBegun: '休憩が始まりました。',
};
