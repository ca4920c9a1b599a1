import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row} from './buttons';
import {Card} from './Card';
import {Amount} from './figures';
import {Text} from './Text';

interface Props {
  label: string;
  note?: string;
  cents: number;
}

/** Tops a list with what its rows come to. */
export function TotalCard({label, note, cents}: Props) {
  const {t} = useTranslation();
  return (
    <Card>
      <Row role="group" aria-label={t('common.total')}>
        <View style={styles.words}>
          <Text bold>{label}</Text>
          {note !== undefined && (
            <Text size="small" tone="muted">
              {note}
            </Text>
          )}
        </View>
        <Amount size="figure" cents={cents} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({words: {flexGrow: 1, flexBasis: 120}});
