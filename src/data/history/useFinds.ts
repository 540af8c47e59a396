import { findsOf } from '@src/storage/history/historyView';

import { useHistoryQuery } from './useHistoryQuery';

export const useFinds = () => useHistoryQuery(['finds'], findsOf);
