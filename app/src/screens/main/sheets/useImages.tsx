import {Buffer} from 'buffer';
import {useEffect, useRef, useState} from 'react';
import {PixelRatio, Platform, StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';
import {
  pagesOf,
  type Drawing,
  type DrawnLine,
  type SharedFile,
} from '../../../services/sheets';
import {SheetPicture} from './SheetPicture';

/** As tall as a phone's bitmap and a browser's canvas can both hold. */
const imageDots = 12_000;
const marginDots = 32;
/** One pixel for each dot. Only a phone takes the picture at its screen's density. */
const scale = Platform.select({web: 1, default: 1 / PixelRatio.get()});

interface Job {
  lines: DrawnLine[];
  widthDots: number;
  onTaken: (base64: string) => void;
}

function Easel({lines, widthDots, onTaken}: Job) {
  const svg = useRef<Svg>(null);
  useEffect(() => {
    // A phone mounts the native view a frame after React does.
    const frame = requestAnimationFrame(() => svg.current?.toDataURL(onTaken));
    return () => cancelAnimationFrame(frame);
  }, [onTaken]);
  return (
    <View aria-hidden style={styles.easel}>
      <SheetPicture ref={svg} {...{lines, widthDots, marginDots, scale}} />
    </View>
  );
}

/** react-native-svg can only take a picture of what is on the screen, so `easel` must be rendered. */
export function useImages() {
  const [job, setJob] = useState<Job & {page: number}>();

  async function makeImages(drawing: Drawing, name: string) {
    const pages = pagesOf(drawing, imageDots);
    const files: SharedFile[] = [];
    for (const lines of pages) {
      const page = files.length + 1;
      const base64 = await new Promise<string>(onTaken =>
        setJob({page, lines, widthDots: drawing.width, onTaken}),
      );
      setJob(undefined);
      files.push({
        name: pages.length > 1 ? `${name} (${page}).png` : `${name}.png`,
        type: 'image/png',
        bytes: Buffer.from(base64, 'base64'),
      });
    }
    return files;
  }

  return {easel: job && <Easel key={job.page} {...job} />, makeImages};
}

const styles = StyleSheet.create({easel: {position: 'absolute'}});
