import {useMemo, useState, type ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {Loading} from '../../../components';
import {linesOf, textOf, type Drawing} from '../../../services/sheets';
import {space, themedStyles} from '../../../theme';
import {paperColor, SheetPicture} from './SheetPicture';

const stripLines = 50;
const largestScale = 0.8;

function stripsOf(drawing: Drawing) {
  const lines = linesOf(drawing);
  return Array.from({length: Math.ceil(lines.length / stripLines)}, (_, n) =>
    lines.slice(n * stripLines, (n + 1) * stripLines),
  );
}

interface Props {
  drawing: Drawing | undefined;
  /** Drawn, but hidden by the preview. */
  behind: ReactNode;
}

/** The sheet as paper that scrolls, in strips, so that only those in sight are drawn. */
export function SheetPreview({drawing, behind}: Props) {
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const strips = useMemo(() => drawing && stripsOf(drawing), [drawing]);
  return (
    <View
      style={styles.frame}
      onLayout={({nativeEvent}) =>
        setRoom(nativeEvent.layout.width - 2 * (space.md + space.xs))
      }>
      {behind}
      <View style={styles.ground}>
        {drawing && room > 0 ? (
          <FlatList
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            data={strips}
            extraData={room}
            initialNumToRender={2}
            windowSize={5}
            contentContainerStyle={styles.paper}
            renderItem={({item}) => (
              <View accessible role="img" aria-label={textOf(item)}>
                <SheetPicture
                  lines={item}
                  widthDots={drawing.width}
                  scale={Math.min(room / drawing.width, largestScale)}
                />
              </View>
            )}
          />
        ) : (
          <Loading />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginBottom: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  ground: {flex: 1, backgroundColor: colors.mutedTint},
  paper: {
    alignSelf: 'center',
    padding: space.md,
    backgroundColor: paperColor,
  },
}));
