import type {EChartsOption} from 'echarts';
import {
  fontFamily,
  fontSize,
  palettes,
  seriesColors,
  type Mode,
} from '../../../../theme';
import {rowPx, type ChartFigures} from './figures';

/**
 * Users' names are never put in here, and `Chart` writes them as plain text. ECharts keeps
 * each label as a key of a plain object, so one called `__proto__` would break the whole app.
 */
export function optionOf(
  {shape, labels, series}: ChartFigures,
  mode: Mode,
): EChartsOption {
  const colors = palettes[mode];
  const common = {animation: false, color: seriesColors[mode]};
  // These only size a bar. Every amount that is written out comes from cents.
  const sizesOf = (cents: number[]) => cents.map(each => each / 100);

  if (shape === 'donut') {
    return {
      ...common,
      series: series.map(({cents}) => ({
        type: 'pie',
        silent: true,
        radius: ['55%', '95%'],
        label: {show: false},
        itemStyle: {borderColor: colors.card, borderWidth: 2},
        data: sizesOf(cents),
      })),
    };
  }

  const axisLabel = {
    color: colors.muted,
    fontFamily,
    fontSize: fontSize.caption,
    hideOverlap: true,
  };
  const baseline = {
    type: 'category' as const,
    axisLine: {lineStyle: {color: colors.outline}},
  };
  const amounts = {
    type: 'value' as const,
    splitNumber: 3,
    splitLine: {lineStyle: {color: colors.border}},
    axisLabel,
  };
  const axes =
    shape === 'rows'
      ? {
          grid: {top: 0, right: 4, left: 0, height: labels.length * rowPx},
          xAxis: amounts,
          yAxis: {
            ...baseline,
            data: [...labels.keys()],
            inverse: true,
            axisLabel: {show: false},
          },
        }
      : {
          grid: {top: 8, right: 4, bottom: 0, left: 0},
          xAxis: {...baseline, data: labels, axisLabel},
          yAxis: amounts,
        };
  return {
    ...common,
    ...axes,
    series: series.map(({cents}) => ({
      type: 'bar',
      silent: true,
      stack: shape === 'stacked' ? 'total' : undefined,
      barMaxWidth: 24,
      data: sizesOf(cents).map(value =>
        value < 0 && series.length === 1
          ? {value, itemStyle: {color: colors.error}}
          : value,
      ),
    })),
  };
}
