import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import type * as native from './fontScale';

const USUAL_FONT_SIZE = 16;

const readScale = (): number =>
    parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

const listeners = new Set<() => void>();
let scale: number | undefined;

/** No event tells of a new font size, but a box that is measured in it changes its size. */
const watchScale = (): number => {
    const probe = document.body.appendChild(document.createElement('div'));
    probe.style.cssText = 'position: fixed; top: 0; width: 1rem; visibility: hidden';
    new ResizeObserver(() => {
        scale = readScale();
        for (const listener of listeners) listener();
    }).observe(probe);
    return readScale();
};

const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};

export const useFontScale: typeof native.useFontScale = () =>
    useSyncExternalStore(subscribe, () => (scale ??= watchScale()));

export const useScaledFont: typeof native.useScaledFont = (style, most) => {
    const factor = Math.min(useFontScale(), most);
    if (factor === 1) return null;
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    return {
        fontSize: fontSize && fontSize * factor,
        lineHeight: lineHeight && lineHeight * factor,
    };
};
