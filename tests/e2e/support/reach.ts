/** Runs in the page: what keeps a control from a thumb. The sample points stay inside a round button. */
export const findFaults = (control: Element) => {
    const thumbSize = 44;
    const { left, top, right, bottom, width, height } = control.getBoundingClientRect();
    const isCovered = [0.25, 0.5, 0.75].some((across) =>
        [0.25, 0.5, 0.75].some(
            (down) =>
                !control.contains(
                    document.elementFromPoint(left + width * across, top + height * down),
                ),
        ),
    );
    return [
        (left < 0 || top < 0 || right > innerWidth || bottom > innerHeight) && 'off the screen',
        Math.min(width, height) < thumbSize && `only ${width} x ${height}`,
        isCovered && 'covered',
    ].filter(Boolean);
};
