import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@src/components/ui/ThemedText';
import { phaseOf } from '@src/core/timer/readout';
import type { RidgeLists } from '@src/data/ridge/ridgeLists';
import { useTimer } from '@src/hooks/useTimer';
import { space } from '@src/theme/metrics';

import { ownHeightOf } from '../standings';
import { switchbacksOf } from '../trail';
import { NightRidge } from './NightRidge';
import { SwitchbackRow } from './SwitchbackRow';

/** The others as the server last told, and the user among them. */
export const Lights = ({ lists }: { lists: RidgeLists }) => {
    const { lights, owner } = lists;
    const { t } = useTranslation();
    const cumulativeMeters = useTimer(({ timer }) => ownHeightOf(lists, timer));
    const isClimbing = useTimer(({ timer }) => phaseOf(timer) === 'climbing');
    const own = { displayName: owner, cumulativeMeters, isClimbing };

    return (
        <NightRidge>
            {switchbacksOf(lights, own).map((places, index) => (
                <SwitchbackRow key={index} places={places} index={index} />
            ))}
            {lights.length === 0 && (
                <View testID="no-lights" style={styles.alone}>
                    <ThemedText kind="strong" ink="onSky" isCentred>
                        {t('ridge.alone.title')}
                    </ThemedText>
                    <ThemedText kind="note" ink="onSky" isCentred>
                        {t('ridge.alone.message')}
                    </ThemedText>
                </View>
            )}
        </NightRidge>
    );
};

const styles = StyleSheet.create({
    alone: { gap: space.xs, paddingHorizontal: space.xl, paddingVertical: space.m },
});
