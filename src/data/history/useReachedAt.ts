import { timeAtHeight } from './timeAtHeight';
import { useHistoryQuery } from './useHistoryQuery';

export const useReachedAt = (heightM: number) =>
    useHistoryQuery(['reachedAt', heightM], (view) => timeAtHeight(view, heightM));
