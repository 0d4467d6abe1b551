import type { VehicleType } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';

/** A side view on a 96 by 60 grid, facing right. */
interface Drawing {
  load: string;
  body: string;
  ribs: string;
  cab: string;
  window: string;
  wheels: { radius: number; at: number[] };
}

const GROUND = 57;

const DRAWINGS: Record<VehicleType, Drawing> = {
  tempo: {
    load: 'M21 35q-2-11 7-11t7 11zM35 35q-2-12 7-12t7 12z',
    body: 'M18 34h33v13h3v3H20q-2 0-2-2z',
    ribs: 'M18 39h33M29 34v12M40 34v12',
    cab: 'M53 21q0-3 3-3h10q4 0 5.5 4L75 34q4 3 4 8v4l-9 4H53z',
    window: 'M57 22h8.5q2 0 2.7 2L71 34H61v11h-4z',
    wheels: { radius: 6, at: [31, 73] },
  },
  'mini-truck': {
    load: 'M13 24h13v10H13zM27.5 24h13v10h-13zM42 24h13v10H42zM20 13h13v9.5H20zM34.5 13h13v9.5h-13z',
    body: 'M9 33h49v13h4v4H11q-2 0-2-2z',
    ribs: 'M9 39h49M25 33v12M42 33v12',
    cab: 'M60 19q0-3 3-3h12q4 0 5.5 3.5L86 33q1 2 1 4v11q0 2-2 2H60z',
    window: 'M65 20h9.5q2 0 2.8 2L82 33H65z',
    wheels: { radius: 6.5, at: [25, 73] },
  },
  truck: {
    load: 'M4 17Q5 3 20 3h28q14 0 15 14z',
    body: 'M2 15h63v29h5v5H4q-2 0-2-2z',
    ribs: 'M2 24h63M2 33h63M18 15v28M34 15v28M50 15v28',
    cab: 'M67 8h20l3 6h-2q3 1 3.5 5L94 32v15q0 2-2 2H67z',
    window: 'M73 18h13q1.5 0 2 2l1.8 11H73z',
    wheels: { radius: 7.5, at: [16, 33, 80] },
  },
};

export function VehicleArt({
  type,
  width = 64,
}: {
  type: VehicleType;
  width?: number;
}): ReactElement {
  const { load, body, ribs, cab, window, wheels } = DRAWINGS[type];
  const axle = GROUND - wheels.radius;
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 60) / 96} viewBox="0 0 96 60">
        <Path d={load} fill={colors.warning} stroke={colors.card} />
        <Path d={body} fill={colors.secondary} />
        <Path d={ribs} fill="none" stroke={colors.outline} />
        <Path d={cab} fill={colors.accent} />
        <Path d={window} fill={colors.page} />
        {wheels.at.map((x) => (
          <G key={x}>
            <Circle
              cx={x}
              cy={axle}
              r={wheels.radius}
              fill={colors.outline}
              stroke={colors.page}
              strokeWidth={2}
            />
            <Circle cx={x} cy={axle} r={wheels.radius / 3} fill={colors.text} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
