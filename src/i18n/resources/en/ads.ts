export const ads = {
    mark: 'Ad',
    headline: 'Climb without ads',
    detail: 'Pay once for Premium.',
    neutral: { headline: 'Rest your eyes', detail: 'This space is for an ad.' },
    open: 'See Premium',
    close: 'Close ad',
    restHasBegun: 'Your rest has begun.',
};
