import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoicePills } from '@src/components/ui/ChoicePills';
import { GUIDE_FILTERS, type GuideFilter } from '@src/core/guide/listing';
import { useFontScale } from '@src/platform/device/fontScale';
import { MOST_FONT_SCALE } from '@src/theme/typeScale';

interface FilterRowProps {
    chosen: GuideFilter;
    onChoose: (filter: GuideFilter) => void;
}

/** The three pills side by side, at the usual text size. */
const LEAST_WIDTH = 232;

/** Large text scrolls sideways, since a row for each pill would leave the Guide no room. */
export const FilterRow = ({ chosen, onChoose }: FilterRowProps) => {
    const { t } = useTranslation();
    const fontScale = Math.min(useFontScale(), MOST_FONT_SCALE);
    return (
        <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.fill}>
            <View style={[styles.fill, { width: LEAST_WIDTH * fontScale }]}>
                <ChoicePills
                    label={t('guide.filter')}
                    isLabelHidden
                    testIDPrefix="filter"
                    choices={GUIDE_FILTERS}
                    chosen={chosen}
                    nameOf={(filter) => t(`guide.filters.${filter}`)}
                    onChoose={onChoose}
                />
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
