import type { LatLng } from '@rural-cargo/shared/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { colors, radius, space, withOpacity } from '../../theme';
import { Icon, Text } from '../ui';
import { fitToFrame, placeLabels, type Point, type Size } from './sketch-layout';
import { sketchMarks, type Landmarks, type MarkLook } from './sketch-marks';

const HEIGHT = 220;

interface Props extends Landmarks {
  /** Straight from stop to stop unless given. */
  line?: readonly LatLng[];
}

/** A route drawn to scale with no map tiles, so it costs no traffic. */
export function RouteSketch({ line: givenLine, ...landmarks }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = usePlaceLabel();
  const [width, setWidth] = useState(0);
  const [labelSizes, setLabelSizes] = useState<ReadonlyMap<string, Size>>(new Map());

  const { stops, pickup, drop } = landmarks;
  const line = givenLine ?? stops;
  const frame = { width, height: HEIGHT };
  const found = sketchMarks(landmarks);
  const project = fitToFrame([...line, ...found.map((mark) => mark.point)], frame);
  const marks = found.map((mark, index) => {
    const name = mark.place && nameOf(mark.place);
    const key = `${index} ${name}`;
    return { ...mark, key, name, at: project(mark.point), label: labelSizes.get(key) };
  });
  const path = line.map(project);
  const boxes = placeLabels(marks, path, frame);
  const points = path.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  const spoken = [pickup, ...stops, drop].flatMap((place) => (place ? [nameOf(place)] : []));

  const measure = (key: string, { nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setLabelSizes((sizes) =>
      sizes.get(key)?.width === layout.width && sizes.get(key)?.height === layout.height
        ? sizes
        : new Map(sizes).set(key, { width: layout.width, height: layout.height }),
    );

  return (
    <View
      accessible
      role="img"
      aria-label={t('owner.route.sketch', { places: spoken.join(', ') })}
      style={styles.frame}
    >
      <View
        aria-hidden
        style={styles.canvas}
        onLayout={(e) => setWidth(e.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <Svg {...frame} fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Polyline
                points={points}
                stroke={withOpacity(colors.accent, 0.16)}
                strokeWidth={12}
              />
              <Polyline points={points} stroke={colors.accent} strokeWidth={3} />
            </Svg>
            {[...marks].reverse().map(({ key, at, ...look }) => (
              <Dot key={key} at={at} look={look} />
            ))}
            {marks.map(({ key, name, minor }, index) => {
              const box = boxes[index];
              // Moved by a transform, since an offset would change where a long name wraps.
              const spot = box && { transform: [{ translateX: box.x }, { translateY: box.y }] };
              return name ? (
                <View
                  key={key}
                  onLayout={(event) => measure(key, event)}
                  style={[styles.label, spot ?? styles.unplaced]}
                >
                  <Text
                    variant="caption"
                    weight={minor ? 'regular' : 'semibold'}
                    color={minor ? 'neutral' : 'text'}
                    align="center"
                    numberOfLines={2}
                  >
                    {name}
                  </Text>
                </View>
              ) : null;
            })}
          </>
        )}
      </View>
    </View>
  );
}

function Dot({ at, look }: { at: Point; look: MarkLook }): ReactElement {
  const side = 2 * look.radius;
  const box = { left: at.x - look.radius, top: at.y - look.radius, width: side, height: side };
  return (
    <View style={[styles.dot, box, { backgroundColor: look.color }]}>
      {look.icon && <Icon name={look.icon} size={look.radius + 3} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.input,
  },
  canvas: { height: HEIGHT },
  dot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.input,
  },
  label: {
    position: 'absolute',
    left: 0,
    top: 0,
    maxWidth: '55%',
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: withOpacity(colors.input, 0.85),
  },
  unplaced: { opacity: 0 },
});
