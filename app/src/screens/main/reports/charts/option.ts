import type {EChartsOption} from 'echarts';
import {
  fontFamily,
  fontSize,
  palettes,
  seriesColors,
  type Mode,
} from '../../../../theme';
import type {ChartFigures} from './figures';

const namePx = 96;

/** No formatter, rich text or tooltip is set, so ECharts reads no markup in a name. */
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
  const names = {
    type: 'category' as const,
    data: labels,
    axisLine: {lineStyle: {color: colors.outline}},
    axisLabel: {...axisLabel, width: namePx, overflow: 'truncate' as const},
  };
  const amounts = {
    type: 'value' as const,
    splitNumber: 3,
    splitLine: {lineStyle: {color: colors.border}},
    axisLabel,
  };
  return {
    ...common,
    grid: {top: 8, right: 4, bottom: 0, left: 0},
    xAxis: shape === 'rows' ? amounts : {...names, axisLabel},
    yAxis: shape === 'rows' ? {...names, inverse: true} : amounts,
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
