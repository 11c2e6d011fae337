import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Card } from './Card';
import { Icon, IconCircle, type IconName, type Tone } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of the icon. */
  leading?: ReactNode;
  /** Shown in place of the chevron that a pressable row has. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress }: Props) {
  const styles = useStyles();
  const row = (
    <Card style={styles.row}>
      {leading ?? (icon && <IconCircle name={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </Card>
  );
  if (!onPress) return row;
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress}>
      {row}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
