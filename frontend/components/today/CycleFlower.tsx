import { PETAL_PATH } from '@calendula/common';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Icon, Text } from '../ui';

const SIZE = 84;
const INNER_RADIUS = 22;
const PETAL_LENGTH = 20;

export type PetalState = 'recorded' | 'today' | 'empty';

/** One petal for each day, around the day's number. */
export function CycleFlower({ petals, day }: { petals: PetalState[]; day?: number }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const petalWidth = Math.min(PETAL_LENGTH, 340 / petals.length);
  return (
    <View aria-hidden style={styles.flower}>
      <Svg width={SIZE} height={SIZE} viewBox="-42 -42 84 84" style={styles.petals}>
        {petals.map((state, index) => (
          <Path
            key={index}
            d={PETAL_PATH}
            fill={state === 'recorded' ? colors.accent : colors.onHero}
            opacity={state === 'empty' ? 0.22 : 1}
            transform={`rotate(${(360 * index) / petals.length}) translate(0 -${INNER_RADIUS}) scale(${petalWidth} ${PETAL_LENGTH})`}
          />
        ))}
      </Svg>
      {day ? (
        <Text variant="heading" color="onHero" allowFontScaling={false}>
          {day}
        </Text>
      ) : (
        <Icon name="leaf" color="onHero" />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  flower: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  petals: { position: 'absolute' },
}));
