import SvgChart, {SVGRenderer} from '@wuba/react-native-echarts/svgChart';
import {BarChart, PieChart} from 'echarts/charts';
import {GridComponent} from 'echarts/components';
import * as echarts from 'echarts/core';
import {useEffect, useRef} from 'react';
import {useMode} from '../../../../theme';
import type {ChartFigures} from './figures';
import {optionOf} from './option';

echarts.use([SVGRenderer, BarChart, PieChart, GridComponent]);

interface Props {
  figures: ChartFigures;
  width: number;
  height: number;
}

export default function Drawing({figures, width, height}: Props) {
  const surface = useRef<HTMLElement>(null);
  const mode = useMode();
  useEffect(() => {
    const chart = echarts.init(surface.current, null, {
      renderer: 'svg',
      width,
      height,
    });
    chart.setOption(optionOf(figures, mode));
    return () => chart.dispose();
  }, [figures, mode, width, height]);
  return <SvgChart ref={surface} handleGesture={false} />;
}
