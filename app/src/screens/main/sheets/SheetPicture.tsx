import type {Ref} from 'react';
import {Platform} from 'react-native';
import Svg, {G, Rect, Text} from 'react-native-svg';
import {
  cellDots,
  cellsOf,
  heightOf,
  lineDots,
  type DrawnLine,
  type Run,
} from '../../../services/sheets';

/** Paper is black on white in either theme. */
export const paperColor = '#ffffff';
const inkColor = '#000000';
const baselineDots = 23;
const latin = {
  fontFamily: Platform.select({
    ios: 'Menlo',
    android: 'monospace',
    default: 'Menlo, Consolas, DejaVu Sans Mono, monospace',
  }),
  fontSize: 20,
};
const chinese = {
  fontFamily: Platform.select({ios: 'PingFang SC', default: 'sans-serif'}),
  fontSize: 23,
};

/** A stretch of Latin or of Chinese, without the outer spaces that SVG would drop. */
const oneScript = /[!-~]+(?: [!-~]+)*|[^ -~]+/g;

const dotsOf = (text: string) => cellsOf(text) * cellDots;

/** Each character is pinned to its cell, so columns line up whatever fonts the device has. */
function RunOfText({run}: {run: Run}) {
  const pieces = [...run.text.matchAll(oneScript)].map(({0: text, index}) => {
    let nextX = dotsOf(run.text.slice(0, index));
    return {
      // In a browser, toDataURL would turn straight quotes into apostrophes.
      text: text.replace(/"/g, '”'),
      font: /[!-~]/.test(text) ? latin : chinese,
      x: [...text].map(character => {
        const x = nextX;
        nextX += dotsOf(character);
        return x;
      }),
    };
  });
  return (
    <>
      {run.inverted && (
        <Rect
          y={1}
          width={dotsOf(run.text)}
          height={lineDots - 2}
          fill={inkColor}
        />
      )}
      {pieces.map(({text, font, x}) => (
        <Text
          key={x[0]}
          {...font}
          x={x.join(' ')}
          y={baselineDots}
          fontWeight={run.strong ? 'bold' : 'normal'}
          fill={run.inverted ? paperColor : inkColor}>
          {text}
        </Text>
      ))}
    </>
  );
}

interface Props {
  lines: readonly DrawnLine[];
  widthDots: number;
  marginDots?: number;
  /** Points on the screen for each dot. */
  scale: number;
  ref?: Ref<Svg>;
}

export function SheetPicture(props: Props) {
  const {lines, widthDots, marginDots = 0, scale, ref} = props;
  const width = widthDots + 2 * marginDots;
  const height = heightOf(lines) + 2 * marginDots;
  let bottom = marginDots;
  return (
    <Svg
      ref={ref}
      width={Math.round(width * scale)}
      height={Math.round(height * scale)}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none">
      <Rect width={width} height={height} fill={paperColor} />
      {lines.flatMap(line => {
        const top = bottom;
        bottom += line.height;
        return line.rule ? (
          <Rect
            key={top}
            x={marginDots}
            y={top + lineDots / 2}
            width={widthDots}
            height={1.5}
            fill={inkColor}
          />
        ) : (
          line.runs.map(run => (
            <G
              key={`${top} ${run.x}`}
              transform={`translate(${marginDots + run.x} ${top}) scale(${run.scale})`}>
              <RunOfText run={run} />
            </G>
          ))
        );
      })}
    </Svg>
  );
}
