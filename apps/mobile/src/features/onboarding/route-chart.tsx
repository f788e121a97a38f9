import { LOGO } from '@spotter/domain/illustration/logo';
import { CHART } from '@spotter/domain/onboarding/chart';
import { STEPS, type Step } from '@spotter/domain/onboarding/progress';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '@/ui/theme/theme';
import outlines from './chart.generated.json';
import { WaypointPin } from './waypoint-pin';
import { WAYPOINTS } from './waypoints';

interface RouteChartProps {
  done: Step[];
  current?: Step;
  onSelect: (step: Step) => void;
}

/** A leg leaves and arrives heading north, and so bends like an S. */
function legTo(step: Step, previous: Step) {
  const [from, to] = [WAYPOINTS[previous], WAYPOINTS[step]];
  const [x, y] = [(from.x + to.x) / 2, (from.y + to.y) / 2];
  const heading = (Math.atan2(2 * (to.x - from.x), from.y - to.y) * 180) / Math.PI;
  return {
    path: `M${from.x} ${from.y}C${from.x} ${y} ${to.x} ${y} ${to.x} ${to.y}`,
    midway: `translate(${x} ${y}) rotate(${heading}) scale(0.5) translate(-48 -48)`,
  };
}

const LEGS = STEPS.slice(1).map((step, index) => {
  const previous = STEPS[index] ?? step;
  return { step, previous, ...legTo(step, previous) };
});

export function RouteChart({ done, current, onSelect }: RouteChartProps) {
  const colors = useColors();
  const [{ width, height }, setSize] = useState(CHART);
  const scale = Math.min(width / CHART.width, height / CHART.height);
  const [left, top] = [(width - CHART.width * scale) / 2, (height - CHART.height * scale) / 2];
  const flownLeg = LEGS.find(({ step }) => step === current);

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.chart, { backgroundColor: colors.mapWater }]}
    >
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${left} ${top}) scale(${scale})`} fill="none" strokeLinejoin="round">
          <Path d={outlines.land} fill={colors.mapLand} stroke={colors.mapBorder} strokeWidth={0.4} />
          <Path d={outlines.region} fill={colors.mapRegion} stroke={colors.mapBorder} />
          <Path d={outlines.states} stroke={colors.mapBorder} strokeWidth={0.5} />
          {LEGS.map(({ step, previous, path }) =>
            done.includes(previous) ? (
              <Path key={step} d={path} stroke={colors.accent} strokeWidth={2.5} />
            ) : (
              <Path
                key={step}
                d={path}
                stroke={colors.muted}
                strokeWidth={2.5}
                strokeDasharray="0.1 7"
                strokeLinecap="round"
              />
            ),
          )}
          {flownLeg && <Path d={LOGO.aircraft} transform={flownLeg.midway} fill={colors.text} />}
        </G>
      </Svg>
      {STEPS.map((step) => (
        <WaypointPin
          key={step}
          step={step}
          x={left + WAYPOINTS[step].x * scale}
          y={top + WAYPOINTS[step].y * scale}
          done={done.includes(step)}
          current={step === current}
          onPress={() => onSelect(step)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1, minHeight: 340, overflow: 'hidden' } });
