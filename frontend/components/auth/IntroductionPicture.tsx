import { PETAL_PATH } from '@calendula/common';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { themes } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

// The figures keep their colours in both themes. Only the ground behind them changes.
const { colors: palette } = themes.light;

const SCENES = { purpose: DiaryScene, readers: TeamScene, emergencies: PhoneScene };

interface Props {
  name: keyof typeof SCENES;
  height: number;
}

export function IntroductionPicture({ name, height }: Props) {
  const { colors } = useTheme();
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 280 240">
        <Circle cx={140} cy={120} r={112} fill={colors.selected} />
        <Scene />
        <Path
          d={PETAL_PATH}
          fill={colors.text}
          transform="translate(48 218) rotate(-20) scale(62)"
        />
        <Path
          d={PETAL_PATH}
          fill={colors.primary}
          transform="translate(48 218) rotate(-70) scale(46)"
        />
      </Svg>
    </View>
  );
}

/** A phone with a ticked list, and a calendula. */
function DiaryScene() {
  return (
    <>
      <Rect x={84} y={24} width={112} height={196} rx={20} fill={palette.text} />
      <Rect x={91} y={31} width={98} height={182} rx={14} fill={palette.surface} />
      <Rect x={102} y={48} width={52} height={8} rx={4} fill={palette.text} />
      {[68, 102, 136].map((y, index) => (
        <G key={y} transform={`translate(100 ${y})`}>
          <Rect
            width={80}
            height={28}
            rx={9}
            fill={index < 2 ? palette.selected : palette.surfaceMuted}
          />
          <Circle cx={15} cy={14} r={8} fill={index < 2 ? palette.text : palette.surface} />
          <Path d="M11 14l3 3 5-6" stroke={palette.surface} strokeWidth={2} fill="none" />
          <Rect x={30} y={11} width={40 - index * 6} height={6} rx={3} fill={palette.primary} />
        </G>
      ))}
      <Rect x={100} y={180} width={80} height={20} rx={10} fill={palette.accent} />
      {Array.from({ length: 12 }, (_, index) => (
        <Path
          key={index}
          d={PETAL_PATH}
          fill={index % 2 === 0 ? palette.accent : palette.accentLight}
          transform={`translate(218 62) rotate(${index * 30}) translate(0 -13) scale(28)`}
        />
      ))}
      <Circle cx={218} cy={62} r={11} fill={palette.primary} />
    </>
  );
}

/** Three members of staff behind a chart. */
function TeamScene() {
  return (
    <>
      <Person transform="translate(82 86) scale(0.85)" skin="#8A5A3C" clothes={palette.primary} />
      <Person transform="translate(198 86) scale(0.85)" skin="#F1CDB0" clothes={palette.accent} />
      <Person transform="translate(140 62)" skin="#C98F65" clothes={palette.text} />
      <Rect x={54} y={142} width={172} height={74} rx={16} fill={palette.surface} />
      <Path
        d="M74 196l26-22 26 10 26-22 26 26 28 6"
        stroke={palette.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Circle cx={152} cy={162} r={9} fill={palette.accent} />
    </>
  );
}

function Person({ transform, skin, clothes }: Record<'transform' | 'skin' | 'clothes', string>) {
  return (
    <G transform={transform}>
      <Path d="M-34 84V62a34 34 0 0 1 68 0v22z" fill={clothes} />
      <Path d="M-11 29L0 46l11-17z" fill={palette.surface} />
      <Circle r={23} fill={skin} />
      <Path d="M-24 2a24 26 0 0 1 48 0C12-1 0-6-6-13-10-5-16 0-24 2z" fill={palette.backdrop} />
    </G>
  );
}

/** A ringing handset and a thermometer. */
function PhoneScene() {
  return (
    <>
      <Circle cx={126} cy={126} r={72} fill={palette.danger} />
      <Path
        d="M0 6a6 6 0 0 1 6-6h12a6 6 0 0 1 6 5l3 14-9 9a60 60 0 0 0 26 26l9-9 14 3a6 6 0 0 1 5 6v12a6 6 0 0 1-6 6A66 66 0 0 1 0 6z"
        fill={palette.surface}
        transform="translate(86 94)"
      />
      <Path
        d="M130 106a16 16 0 0 1 16 16M130 90a32 32 0 0 1 32 32"
        stroke={palette.accentLight}
        strokeWidth={7}
        strokeLinecap="round"
        fill="none"
      />
      <G transform="translate(212 124) rotate(16)">
        <Rect x={-14} y={-84} width={28} height={130} rx={14} fill={palette.surface} />
        <Circle cy={50} r={23} fill={palette.surface} />
        <Rect x={-5} y={-56} width={10} height={100} rx={5} fill={palette.accent} />
        <Circle cy={50} r={14} fill={palette.accent} />
      </G>
    </>
  );
}
