import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {onDemand, Row, Text} from '../../../../components';
import {radius, seriesColors, space, useMode} from '../../../../theme';
import {rowPx, type ChartFigures} from './figures';

const Drawing = onDemand(() => import('./Drawing'));

const chartPx = 190;

/** A picture of the table under it, which is where a screen reader finds the figures. */
export function Chart({
  title,
  figures,
}: {
  title: string;
  figures: ChartFigures;
}) {
  const {t} = useTranslation();
  const colors = seriesColors[useMode()];
  const [width, setWidth] = useState(0);
  const {shape, labels, series} = figures;
  const height = shape === 'rows' ? (labels.length + 1) * rowPx : chartPx;
  const legend = shape === 'donut' ? labels : series.map(({name}) => name);
  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.chart', {title})}
      style={styles.chart}>
      <View style={styles.plot}>
        {shape === 'rows' && (
          <View style={styles.names}>
            {labels.map((name, index) => (
              <View key={index} style={styles.row}>
                <Text
                  size="caption"
                  tone="muted"
                  align="right"
                  numberOfLines={1}>
                  {name}
                </Text>
              </View>
            ))}
          </View>
        )}
        <View
          style={[styles.drawing, {height}]}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && <Drawing {...{figures, width, height}} />}
        </View>
      </View>
      <Row style={styles.legend}>
        {legend.map((name, index) => (
          <View key={index} style={styles.entry}>
            <View style={[styles.dot, {backgroundColor: colors[index]}]} />
            <Text
              size="caption"
              tone="muted"
              numberOfLines={1}
              style={styles.name}>
              {name}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: space.md, pointerEvents: 'none'},
  plot: {flexDirection: 'row', gap: space.xs},
  names: {maxWidth: '35%'},
  row: {height: rowPx, justifyContent: 'center'},
  drawing: {flex: 1},
  legend: {justifyContent: 'center', columnGap: space.lg, rowGap: space.xs},
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  dot: {width: space.md, height: space.md, borderRadius: radius.pill},
  name: {flexShrink: 1},
});
