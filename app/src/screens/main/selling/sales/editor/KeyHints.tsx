import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Text} from '../../../../../components';
import {space, themedStyles} from '../../../../../theme';

const hints = [
  ['F2', 'contactKinds.customer'],
  ['Esc', 'sales.findGoods'],
  ['F4', 'sales.discount'],
  ['F7', 'sales.weigh'],
  ['F8', 'sales.payment'],
  ['F9', 'sales.inParts'],
  ['F10', 'sales.putAside'],
  ['Ctrl+Enter', 'common.save'],
  ['Ctrl+P', 'common.print'],
] as const;

export const KeyHints = memo(() => {
  const {t} = useTranslation();
  return (
    <Row style={useStyles().hints}>
      {hints.map(([key, action]) => (
        <Text key={key} size="caption" tone="muted">
          <Text size="caption" bold>
            {key}
          </Text>{' '}
          {t(action)}
        </Text>
      ))}
    </Row>
  );
});

const useStyles = themedStyles(colors => ({
  hints: {
    columnGap: space.xl,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
