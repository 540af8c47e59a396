export const ads = {
    mark: 'Ad',
    headline: 'Climb without ads',
    detail: 'Premium is a one-time purchase.',
    neutral: { headline: 'Look at something far away', detail: 'This space is for an ad.' },
    open: 'See Premium',
    close: 'Close ad',
    restHasBegun: 'Your rest has begun.',
};
