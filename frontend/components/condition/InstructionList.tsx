import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Card, Heading, Text } from '../ui';

export function InstructionList({ title, items }: { title?: string; items: string[] }) {
  const styles = useStyles();
  return (
    <Card>
      {!!title && <Heading variant="label">{title}</Heading>}
      {items.map((item, index) => (
        <View key={item} accessible style={styles.item}>
          <View style={styles.number}>
            <Text variant="captionStrong" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  text: { flex: 1 },
}));
