import { createStore, type StoreApi } from 'zustand/vanilla';

import { isReady, type News, NO_NEWS } from '@src/core/news/news';
import type { Logbook } from '@src/storage/logbook.types';

import type { Engine } from '../timer/engine';

export interface NewsView extends News {
    /** The session whose rest opens with an ad, until that is closed. */
    adBreakSessionId: string | null;
}

/** The timer holds the news. This shows it, and asks history which finds are new. */
export interface NewsService {
    view: StoreApi<NewsView>;
    markSeen: (key: string) => void;
    closeArrival: () => void;
    markOpened: (kindId: string) => void;
    beginAdBreak: (sessionId: string) => void;
    closeAdBreak: () => void;
}

interface NewsParts {
    engine: Pick<Engine, 'view' | 'changeNews'>;
    logbook: Pick<Logbook, 'view' | 'finds'>;
}

export const createNews = ({ engine, logbook }: NewsParts): NewsService => {
    const view = createStore<NewsView>(() => ({ ...NO_NEWS, adBreakSessionId: null }));
    let isJudging = false;

    const judgeFinds = async () => {
        const { underWay, arrival } = view.getState();
        if (isJudging || (isReady(underWay) && isReady(arrival))) return;
        if (logbook.view.getState().status !== 'ready') return;
        isJudging = true;
        // Without history a find only lacks its badge.
        const finds = await logbook.finds().catch(() => undefined);
        isJudging = false;
        const timesMet = (kindId: string) => finds?.get(kindId)?.count ?? 0;
        await engine.changeNews({ type: 'judgeFinds', timesMet });
    };

    engine.view.subscribe(({ timer }, before) => {
        if (timer.news === before.timer.news) return;
        view.setState(timer.news);
        void judgeFinds();
    });
    logbook.view.subscribe(() => void judgeFinds());

    return {
        view,
        markSeen: (key) => void engine.changeNews({ type: 'markSeen', key }),
        closeArrival: () => void engine.changeNews({ type: 'closeArrival' }),
        markOpened: (kindId) => void engine.changeNews({ type: 'markOpened', kindId }),
        beginAdBreak: (adBreakSessionId) => view.setState({ adBreakSessionId }),
        closeAdBreak: () => view.setState({ adBreakSessionId: null }),
    };
};
